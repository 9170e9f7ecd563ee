export type LocaleSettings = {
  /** A BCP 47 tag, for date and number formats. */
  languageTag: string;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}
