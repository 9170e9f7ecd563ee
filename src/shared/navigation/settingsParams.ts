export type PaidFeature =
  | 'medications'
  | 'plans'
  | 'homeWidget'
  | 'privateWording'
  | 'sounds'
  | 'csvExport'
  | 'appLock';

export type SettingsParamList = {
  /** `feature` is the one that the user just tried. */
  Paywall: { feature: PaidFeature } | undefined;
  CsvExport: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};
