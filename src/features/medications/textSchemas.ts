import { z } from 'zod';

import { STANDARD_UNITS, type StandardUnit } from '../../shared/units';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { SCHEDULE_LIMITS, unitSchema } from '../schedules/scheduleSchema';
import { describeAmountError } from './describeAmountError';
import { parseAmount } from './parseAmount';

/** The Greek letter mu. NFKC maps the micro sign to it. */
const UNIT_SYMBOLS = new Map<string, StandardUnit>([['μg', 'mcg']]);

/** Reads the text of an amount field. An issue's message is the field's inline message. */
export function createAmountTextSchema(formatter: Formatter) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, formatter.decimalSeparator);
    if (parsed.ok) {
      return parsed.value;
    }
    context.addIssue(describeAmountError(parsed.reason, text, formatter));
    return z.NEVER;
  });
}

function findStandardUnit(text: string, formatter: Formatter): StandardUnit | undefined {
  const key = text.normalize('NFKC').toLowerCase().replace(/\./g, '');
  return (
    UNIT_SYMBOLS.get(key) ??
    STANDARD_UNITS.find(unit =>
      [1, 2].some(amount => formatter.formatUnit(unit, amount).toLowerCase() === key),
    )
  );
}

/** Reads a typed unit. "MG" and "tablets" are standard units; other text is a custom unit. */
export function createUnitTextSchema(formatter: Formatter) {
  return z.string().transform((text, context) => {
    const unit = text.replace(/\s+/g, ' ').trim();
    if (unitSchema.safeParse(unit).success) {
      return findStandardUnit(unit, formatter) ?? unit;
    }
    context.addIssue(
      unit === ''
        ? i18n.t('editor:errors.unitEmpty')
        : i18n.t('editor:errors.tooLong', {
            max: SCHEDULE_LIMITS.maxUnitLength,
            length: unit.length,
          }),
    );
    return z.NEVER;
  });
}
