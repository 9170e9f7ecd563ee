import type { AppLifecycle, LifecycleState } from '../../src/shared/services/AppLifecycle';
import { createEmitter } from './createEmitter';

export type FakeLifecycle = AppLifecycle & {
  setState(state: LifecycleState): void;
  getListenerCount(): number;
};

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<[LifecycleState]>();
  let state: LifecycleState = 'active';
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    getListenerCount: changes.getListenerCount,
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        changes.emit(state);
      }
    },
  };
}
