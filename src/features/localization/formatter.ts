import type { DeviceLocale, LocaleSettings } from '../../shared/services/DeviceLocale';
import { isStandardUnit, roundAmount } from '../../shared/units';
import { createDateFormatter } from './dateFormatter';
import { i18n } from './i18n';

function formatUnit(unit: string, amount = 1): string {
  return isStandardUnit(unit) ? i18n.t(`format:units.${unit}`, { count: amount }) : unit;
}

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
function formatList(items: readonly string[]): string {
  const lastItem = items[items.length - 1] ?? '';
  if (items.length <= 1) {
    return lastItem;
  }
  const leadingItems = items.slice(0, -1).join(i18n.t('format:listSeparator'));
  return i18n.t('format:listLastItem', { items: leadingItems, lastItem });
}

function createFormatter(locale: LocaleSettings) {
  const countFormat = new Intl.NumberFormat(locale.languageTag);
  const percentFormat = new Intl.NumberFormat(locale.languageTag, { style: 'percent' });

  /** Never groups digits: "1,000" can be read as 1. `parseAmount` reads the result back. */
  function formatDecimal(value: number): string {
    return String(roundAmount(value)).replace('.', locale.decimalSeparator);
  }

  return {
    ...createDateFormatter(locale),
    decimalSeparator: locale.decimalSeparator,
    formatDecimal,
    formatUnit,
    formatList,
    formatCount: (count: number) => countFormat.format(count),
    formatPercent: (fraction: number) => percentFormat.format(fraction),
    /** "500 mg", "2 tablets". */
    formatAmount: (amount: number, unit: string) =>
      i18n.t('format:amount', { amount: formatDecimal(amount), unit: formatUnit(unit, amount) }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters = new Map<string, Formatter>();

/** Returns the same object for the same locale settings. */
export function getFormatter(deviceLocale: DeviceLocale): Formatter {
  const locale = deviceLocale.getSettings();
  const key = JSON.stringify(locale);
  const formatter = formatters.get(key) ?? createFormatter(locale);
  formatters.set(key, formatter);
  return formatter;
}
