/** Any other unit is the user's own text. */
export const STANDARD_UNITS = [
  'mg',
  'mcg',
  'mL',
  'IU',
  'tablet',
  'capsule',
  'drop',
  'puff',
  'unit',
] as const;

export type StandardUnit = (typeof STANDARD_UNITS)[number];

export function isStandardUnit(unit: string): unit is StandardUnit {
  return STANDARD_UNITS.some(standardUnit => standardUnit === unit);
}

export const MAX_AMOUNT_DECIMALS = 4;

/** Removes the floating-point error of a sum or a quotient of amounts. */
export function roundAmount(amount: number): number {
  return Number(amount.toFixed(MAX_AMOUNT_DECIMALS));
}
