import { z } from 'zod';

import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { describeAmountError } from '../medications/describeAmountError';
import type { SupplySettings } from '../medications/medicationSchema';
import { parseAmount } from '../medications/parseAmount';
import { createAmountTextSchema } from '../medications/textSchemas';
import type { SupplyStatus } from './readSupplyStatus';
import { type DoseAmount, getSupplyUse } from './supplyUse';

const DEFAULT_WARNING_DAYS = 7;

/** These units measure a strength. Nobody counts a supply in them. */
const STRENGTH_UNITS = ['mg', 'mcg', 'IU'];

export type SupplyFormValues = {
  quantityText: string;
  unit: string;
  perDoseText: string;
  /** Null while the typed text is invalid. */
  warningDays: number | null;
};

/** `createAmountTextSchema` for a count, which can be zero. */
export function createCountTextSchema(formatter: Formatter) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, formatter.decimalSeparator);
    if (parsed.ok || parsed.reason === 'zero') {
      return parsed.ok ? parsed.value : 0;
    }
    context.addIssue(
      parsed.reason === 'negative'
        ? i18n.t('supply:negativeCount')
        : describeAmountError(parsed.reason, text, formatter),
    );
    return z.NEVER;
  });
}

/** `dose` is the medication's current amount. After a unit change, both quantities are asked again. */
export function getInitialFormValues(
  dose: DoseAmount,
  status: SupplyStatus | null,
  formatter: Formatter,
): SupplyFormValues {
  if (!status) {
    const unit = STRENGTH_UNITS.includes(dose.unit) ? 'tablet' : dose.unit;
    return { quantityText: '', unit, perDoseText: '1', warningDays: DEFAULT_WARNING_DAYS };
  }
  const { unit, warningDays } = status.settings;
  const use = getSupplyUse(dose, status.settings);
  return {
    quantityText: status.kind === 'known' ? formatter.formatDecimal(status.remaining) : '',
    unit,
    perDoseText: use === null ? '' : formatter.formatDecimal(use),
    warningDays,
  };
}

/** The result is null while a field is invalid. `quantity` is null when no new count is needed. */
export function parseSupplyForm(
  values: SupplyFormValues,
  initialValues: SupplyFormValues,
  dose: DoseAmount,
  status: SupplyStatus | null,
  formatter: Formatter,
) {
  const { unit, warningDays } = values;
  const quantity = createCountTextSchema(formatter).safeParse(values.quantityText);
  const perDose = createAmountTextSchema(formatter).safeParse(
    unit === dose.unit ? formatter.formatDecimal(dose.amount) : values.perDoseText,
  );
  const errors = {
    quantity: quantity.error?.issues[0]?.message,
    perDose: perDose.error?.issues[0]?.message,
  };
  if (!quantity.success || !perDose.success || warningDays === null) {
    return { errors, result: null };
  }
  const countKeys = ['quantityText', 'unit', 'perDoseText'] as const;
  if (status?.kind === 'known' && countKeys.every(key => values[key] === initialValues[key])) {
    return { errors, result: { settings: { ...status.settings, warningDays }, quantity: null } };
  }
  const settings: SupplySettings = {
    unit,
    quantityPerDose: perDose.data,
    doseAmount: dose.amount,
    doseUnit: dose.unit,
    warningDays,
  };
  return { errors, result: { settings, quantity: quantity.data } };
}
