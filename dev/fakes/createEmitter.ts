import type { Unsubscribe } from '../../src/shared/services/Unsubscribe';

export type Emitter<Args extends unknown[] = [], Result = void> = {
  subscribe(listener: (...args: Args) => Result): Unsubscribe;
  /** Calls the listeners in subscription order and returns their results. */
  emit(...args: Args): Result[];
  getListenerCount(): number;
};

export function createEmitter<Args extends unknown[] = [], Result = void>(): Emitter<Args, Result> {
  const subscriptions = new Set<{ listener: (...args: Args) => Result }>();
  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit: (...args) => [...subscriptions].map(({ listener }) => listener(...args)),
    getListenerCount: () => subscriptions.size,
  };
}
