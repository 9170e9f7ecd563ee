import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Display, DisplaySettings } from '../shared/services/Display';
import type { Logger } from '../shared/services/Logger';

function readSettings(isReducedMotion: boolean): DisplaySettings {
  return {
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    fontScale: Dimensions.get('window').fontScale,
    isReducedMotion,
  };
}

export function createDisplay(logger: Logger): Display {
  const listeners = new Set<() => void>();
  let settings = readSettings(false);

  function updateSettings(isReducedMotion = settings.isReducedMotion) {
    const nextSettings = readSettings(isReducedMotion);
    if (!shallowEqual(settings, nextSettings)) {
      settings = nextSettings;
      listeners.forEach(listener => listener());
    }
  }

  Appearance.addChangeListener(() => updateSettings());
  Dimensions.addEventListener('change', () => updateSettings());
  AccessibilityInfo.addEventListener('reduceMotionChanged', updateSettings);
  AccessibilityInfo.isReduceMotionEnabled().then(updateSettings, error =>
    logger.logError('readReducedMotion', error),
  );

  return {
    getSettings: () => settings,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
