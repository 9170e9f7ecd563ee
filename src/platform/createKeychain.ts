import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../shared/services/Keychain';

const SERVICE = 'com.doseday.app.sync';
const ACCOUNT = 'secret';

export function createKeychain(): Keychain {
  return {
    async getSecret() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setSecret(secret) {
      // Background sync reads the secret while the device is locked, so neither option prompts.
      const result = await setGenericPassword(ACCOUNT, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword stored nothing for service "${SERVICE}"`);
      }
    },
    async deleteSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
