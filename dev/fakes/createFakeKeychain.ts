import type { Keychain } from '../../src/shared/services/Keychain';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import type { KeyValueStore } from './KeyValueStore';

const SECRET_KEY = 'secret';

export type FakeKeychain = Keychain & FaultControls<keyof Keychain>;

export function createFakeKeychain(store: KeyValueStore = new Map()): FakeKeychain {
  const { faultControls, throwInjectedFault } = createFaultInjector<keyof Keychain>();
  return {
    ...faultControls,
    async getSecret() {
      throwInjectedFault('getSecret');
      return store.get(SECRET_KEY) ?? null;
    },
    async setSecret(secret) {
      throwInjectedFault('setSecret');
      store.set(SECRET_KEY, secret);
    },
    async deleteSecret() {
      throwInjectedFault('deleteSecret');
      store.delete(SECRET_KEY);
    },
  };
}
