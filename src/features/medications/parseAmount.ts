import { MAX_AMOUNT_DECIMALS, roundAmount } from '../../shared/units';
import { SCHEDULE_LIMITS } from '../schedules/scheduleSchema';

export type AmountError =
  | 'empty'
  | 'invalid'
  | 'zero'
  | 'negative'
  | 'tooLarge'
  | 'tooPrecise'
  | 'ambiguous';

export type ParsedAmount = { ok: true; value: number } | { ok: false; reason: AmountError };

// Single digits only: "5/325" is the strength of a combination, and "11/2" can be a mistyped 1 1/2.
const FRACTION_PATTERN = /^(?:(\d+) )?(\d) ?\/ ?([1-9])$/;
const DECIMAL_PATTERN = /^(\d*)[.,]?(\d*)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Maps fractions, superscript, full-width and Arabic digits, and any whitespace to ASCII. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞⁰¹²³⁴-⁹]/g, ' $&')
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function checkRange(value: number): ParsedAmount {
  if (value === 0) {
    return { ok: false, reason: 'zero' };
  }
  return value > SCHEDULE_LIMITS.maxAmount
    ? { ok: false, reason: 'tooLarge' }
    : { ok: true, value };
}

function parseDigits(integerDigits = '', decimalDigits = ''): ParsedAmount {
  if (/[1-9]/.test(decimalDigits.slice(MAX_AMOUNT_DECIMALS))) {
    return { ok: false, reason: 'tooPrecise' };
  }
  return checkRange(Number(`0${integerDigits}.${decimalDigits}0`));
}

/** Reads an amount as people type it. Text that could mean two amounts is rejected. */
export function parseAmount(text: string, decimalSeparator: '.' | ','): ParsedAmount {
  const normalized = normalizeText(text);
  if (normalized === '') {
    return { ok: false, reason: 'empty' };
  }
  if (/^[-−–] ?[.,]?\d/.test(normalized)) {
    return { ok: false, reason: 'negative' };
  }

  const fraction = FRACTION_PATTERN.exec(normalized);
  if (fraction) {
    const value = Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
    return checkRange(roundAmount(value));
  }

  const singleGroup = SINGLE_GROUP_PATTERN.exec(normalized);
  if (singleGroup && singleGroup[1] !== decimalSeparator) {
    return { ok: false, reason: 'ambiguous' };
  }
  const decimal = DECIMAL_PATTERN.exec(normalized);
  if (decimal && /\d/.test(normalized)) {
    return parseDigits(decimal[1], decimal[2]);
  }
  const grouped = GROUPED_PATTERN.exec(normalized);
  if (grouped) {
    return parseDigits(grouped[1]?.replace(/\D/g, ''), grouped[3]);
  }
  return { ok: false, reason: 'invalid' };
}
