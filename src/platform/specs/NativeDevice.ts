import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Monotonic milliseconds, including device sleep. */
  getElapsedRealtime(): number;
  /** The current offset of the system zone, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  isDeviceSecure(): Promise<boolean>;
  setSnapshotProtection(isEnabled: boolean): void;
  playSound(soundId: string): void;
  stopSound(): void;
  /** Emitted when the system time or zone changes. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export const NativeDevice = TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
