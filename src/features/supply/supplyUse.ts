import type { SupplySettings } from '../medications/medicationSchema';

export type DoseAmount = { amount: number; unit: string };

/** The quantity of the supply that `dose` uses. Null when `settings` cannot convert its unit. */
export function getSupplyUse(dose: DoseAmount, settings: SupplySettings): number | null {
  if (dose.unit === settings.unit) {
    return dose.amount;
  }
  return dose.unit === settings.doseUnit
    ? (dose.amount / settings.doseAmount) * settings.quantityPerDose
    : null;
}

/** Null when any of `doses` has a unit that `settings` cannot convert. */
export function sumSupplyUse(doses: readonly DoseAmount[], settings: SupplySettings) {
  return doses.reduce<number | null>((total, dose) => {
    const quantity = getSupplyUse(dose, settings);
    return total === null || quantity === null ? null : total + quantity;
  }, 0);
}
