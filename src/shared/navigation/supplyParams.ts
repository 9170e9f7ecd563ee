export type SupplyParamList = {
  Supply: { medicationId: string };
  SupplySettings: { medicationId: string };
  /** With `refillId`, the sheet corrects that refill. */
  SupplyEntrySheet: { medicationId: string; kind: 'count' | 'refill'; refillId?: string };
};
