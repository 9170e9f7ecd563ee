import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { AmountError } from './parseAmount';

/** The inline message for `text`, which `parseAmount` rejected with `reason`. */
export function describeAmountError(reason: AmountError, text: string, formatter: Formatter) {
  const large = Number(text.replace(/\D/g, ''));
  return i18n.t(`format:amountErrors.${reason}`, {
    half: formatter.formatDecimal(0.5),
    large: formatter.formatDecimal(large),
    small: formatter.formatDecimal(large / 1000),
  });
}
