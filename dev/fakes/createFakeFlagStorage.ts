import type { FlagStorage } from '../../src/shared/services/FlagStorage';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import type { KeyValueStore } from './KeyValueStore';

export type FakeFlagStorage = FlagStorage & FaultControls<keyof FlagStorage>;

export function createFakeFlagStorage(store: KeyValueStore = new Map()): FakeFlagStorage {
  const { faultControls, throwInjectedFault } = createFaultInjector<keyof FlagStorage>();
  return {
    ...faultControls,
    async getItem(key) {
      throwInjectedFault('getItem');
      return store.get(key) ?? null;
    },
    async setItem(key, value) {
      throwInjectedFault('setItem');
      store.set(key, value);
    },
    async removeItem(key) {
      throwInjectedFault('removeItem');
      store.delete(key);
    },
  };
}
