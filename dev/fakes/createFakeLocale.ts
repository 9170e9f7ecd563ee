import type { DeviceLocale, LocaleSettings } from '../../src/shared/services/DeviceLocale';

const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX', 'BR', 'JP', 'IN', 'IL'];

export type FakeLocale = DeviceLocale & { setSettings(changes: Partial<LocaleSettings>): void };

function getDefaultSettings(languageTag: string): LocaleSettings {
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    decimalSeparator: new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.',
    uses24HourClock: !hour12,
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
  };
}

export function createFakeLocale(languageTag: string): FakeLocale {
  let settings = getDefaultSettings(languageTag);
  return {
    getSettings: () => settings,
    setSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
