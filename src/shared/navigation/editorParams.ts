export type EditorParamList = {
  /** Adds a medication when it has no params. */
  MedicationEditor: { medicationId: string } | undefined;
};
