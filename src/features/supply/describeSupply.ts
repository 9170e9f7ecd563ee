import type { LocalDate } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { KnownSupply, SupplyStatus } from './readSupplyStatus';

/** "24 tablets left" or "None left". */
export function describeRemaining({ remaining, settings }: KnownSupply, formatter: Formatter) {
  return remaining === 0
    ? i18n.t('supply:noneLeft')
    : i18n.t('supply:remaining', { quantity: formatter.formatAmount(remaining, settings.unit) });
}

/** "Runs out in 12 days, on Tue 22 Jun". Null when no dose is scheduled. */
export function describeForecast(supply: KnownSupply, today: LocalDate, formatter: Formatter) {
  const { forecast, daysLeft, remaining } = supply;
  if (forecast.kind === 'noDosesAhead') {
    return null;
  }
  if (forecast.kind === 'coversPlan') {
    return i18n.t('supply:forecast.coversPlan');
  }
  const date = formatter.formatRelativeDate(forecast.date, today, true);
  if (daysLeft === null) {
    return i18n.t('supply:forecast.unitChanges', { date });
  }
  if (remaining === 0) {
    return i18n.t('supply:forecast.nextDose', { date });
  }
  return daysLeft > 1
    ? i18n.t('supply:forecast.runsOutLater', { date, dayCount: formatter.formatCount(daysLeft) })
    : i18n.t('supply:forecast.runsOutSoon', { date });
}

/** The shortest form: "12 days" or, without a run-out date, "24 tablets". */
export function summarizeSupply(status: SupplyStatus, formatter: Formatter): string {
  if (status.kind === 'unitChanged') {
    return i18n.t('supply:countAgain');
  }
  const { remaining, daysLeft, settings } = status;
  if (remaining === 0) {
    return i18n.t('supply:none');
  }
  return daysLeft === null || daysLeft === 0
    ? formatter.formatAmount(remaining, settings.unit)
    : i18n.t('supply:days', { count: daysLeft, dayCount: formatter.formatCount(daysLeft) });
}
