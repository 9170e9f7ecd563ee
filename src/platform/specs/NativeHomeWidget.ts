import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ActionFile = { name: string; content: string };

export interface Spec extends TurboModule {
  readSnapshot(): Promise<string | null>;
  writeSnapshot(json: string): Promise<void>;
  readActionFiles(): Promise<ActionFile[]>;
  deleteActionFiles(names: string[]): Promise<void>;
  /** Resolves the last URL that opened the app, and clears it. */
  takePendingLink(): Promise<string | null>;
  /** Emitted when `takePendingLink` has a URL. */
  readonly onPendingLink: CodegenTypes.EventEmitter<void>;
}

export const NativeHomeWidget = TurboModuleRegistry.getEnforcing<Spec>('NativeHomeWidget');
