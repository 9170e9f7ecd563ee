import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychain } from './createKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'withoutAuthentication' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = createKeychain();

beforeEach(() => {
  const items = new Map();
  jest
    .mocked(getGenericPassword)
    .mockImplementation(async options => items.get(options.service) ?? false);
  jest
    .mocked(resetGenericPassword)
    .mockImplementation(async options => items.delete(options.service));
  jest.mocked(setGenericPassword).mockImplementation(async (username, password, { service }) => {
    items.set(service, { username, password });
    return { service };
  });
});

test('reads the secret that it stored', async () => {
  await keychain.setSecret('0a1b');

  expect(await keychain.getSecret()).toBe('0a1b');
});

test('reads null after the secret is deleted', async () => {
  await keychain.setSecret('0a1b');
  await keychain.deleteSecret();

  expect(await keychain.getSecret()).toBeNull();
});

test('stores the secret so that a locked device reads it without a prompt', async () => {
  await keychain.setSecret('0a1b');

  expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toEqual({
    service: expect.any(String),
    accessible: 'afterFirstUnlock',
    storage: 'withoutAuthentication',
  });
});

test('rejects a failed read, which does not mean that the secret is absent', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('Keystore is unavailable'));

  await expect(keychain.getSecret()).rejects.toThrow('Keystore is unavailable');
});

test('rejects when the library stores nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychain.setSecret('0a1b')).rejects.toThrow('stored nothing');
});
