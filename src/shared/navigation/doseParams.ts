export type DoseParamList = {
  DoseSheet: { eventId: string };
  /** Edits the dose with `extraDoseId`; otherwise logs a new one. */
  ExtraDoseSheet: { medicationId?: string; extraDoseId?: string } | undefined;
};
