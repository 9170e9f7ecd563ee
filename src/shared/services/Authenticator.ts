export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

/** Biometrics, with the device passcode as the fallback. */
export interface Authenticator {
  /** False only when the device has no passcode. Rejects when the OS cannot tell. */
  isDeviceSecure(): Promise<boolean>;
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. */
  setSnapshotProtection(isEnabled: boolean): void;
}
