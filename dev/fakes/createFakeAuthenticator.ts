import type { AuthenticationResult, Authenticator } from '../../src/shared/services/Authenticator';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import { createLatency, type LatencyControls } from './createLatency';

type AuthenticatorMethod = 'isDeviceSecure' | 'authenticate';

/** The latency controls apply to `authenticate`: `pause` keeps the prompt open. */
export type FakeAuthenticator = Authenticator &
  FaultControls<AuthenticatorMethod> &
  LatencyControls & {
    getResult(): AuthenticationResult;
    setResult(result: AuthenticationResult): void;
    hasPasscode(): boolean;
    setDeviceSecure(isSecure: boolean): void;
    getPromptCount(): number;
    isSnapshotProtected(): boolean;
  };

export function createFakeAuthenticator(): FakeAuthenticator {
  const { faultControls, throwInjectedFault } = createFaultInjector<AuthenticatorMethod>();
  const { latencyControls, applyLatency } = createLatency();
  let result: AuthenticationResult = 'success';
  let hasPasscode = true;
  let isProtected = false;
  let promptCount = 0;

  return {
    ...faultControls,
    ...latencyControls,
    async isDeviceSecure() {
      throwInjectedFault('isDeviceSecure');
      return hasPasscode;
    },
    async authenticate() {
      promptCount += 1;
      await applyLatency();
      throwInjectedFault('authenticate');
      return result;
    },
    setSnapshotProtection(isEnabled) {
      isProtected = isEnabled;
    },

    getResult: () => result,
    setResult(nextResult) {
      result = nextResult;
    },
    hasPasscode: () => hasPasscode,
    setDeviceSecure(isSecure) {
      hasPasscode = isSecure;
    },
    getPromptCount: () => promptCount,
    isSnapshotProtected: () => isProtected,
  };
}
