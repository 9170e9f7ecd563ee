import type { Display, DisplaySettings } from '../../src/shared/services/Display';
import { createEmitter } from './createEmitter';

export type FakeDisplay = Display & { setSettings(changes: Partial<DisplaySettings>): void };

export function createFakeDisplay(initialSettings: Partial<DisplaySettings> = {}): FakeDisplay {
  const changes = createEmitter();
  let settings: DisplaySettings = {
    colorScheme: 'light',
    fontScale: 1,
    isReducedMotion: false,
    ...initialSettings,
  };
  return {
    getSettings: () => settings,
    subscribe: changes.subscribe,
    setSettings(changedSettings) {
      settings = { ...settings, ...changedSettings };
      changes.emit();
    },
  };
}
