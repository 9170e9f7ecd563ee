import ReactNativeBiometrics from 'react-native-biometrics';

import type { Authenticator } from '../shared/services/Authenticator';
import { NativeDevice } from './specs/NativeDevice';

export function createAuthenticator(): Authenticator {
  const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

  return {
    isDeviceSecure: () => NativeDevice.isDeviceSecure(),
    // The library resolves `success: false` for a cancellation and rejects for every other failure.
    authenticate: ({ message, cancelLabel }) =>
      biometrics.simplePrompt({ promptMessage: message, cancelButtonText: cancelLabel }).then(
        ({ success }) => (success ? 'success' : 'cancelled'),
        () => 'failed',
      ),
    setSnapshotProtection: isEnabled => NativeDevice.setSnapshotProtection(isEnabled),
  };
}
