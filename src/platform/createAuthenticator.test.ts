import { NativeModules } from 'react-native';

import { createAuthenticator } from './createAuthenticator';

jest.mock('./specs/NativeDevice', () => ({}));
jest.mock('react-native-biometrics', () => {
  require('react-native').NativeModules.ReactNativeBiometrics = { simplePrompt: jest.fn() };
  return jest.requireActual('react-native-biometrics');
});

const { simplePrompt } = NativeModules.ReactNativeBiometrics;
const authenticate = () =>
  createAuthenticator().authenticate({ message: 'Unlock', cancelLabel: 'Cancel' });

test.each([
  ['success', () => Promise.resolve({ success: true })],
  ['cancelled', () => Promise.resolve({ success: false })],
  ['failed', () => Promise.reject(new Error('Too many attempts'))],
])('reports %s', async (expectedResult, prompt) => {
  simplePrompt.mockImplementation(prompt);

  expect(await authenticate()).toBe(expectedResult);
});

test('allows the device passcode', async () => {
  simplePrompt.mockResolvedValue({ success: true });

  await authenticate();

  expect(simplePrompt.mock.lastCall[0].allowDeviceCredentials).toBe(true);
});
