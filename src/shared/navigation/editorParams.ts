export type EditorParamList = {
  /** Adds a medication when it has no params. */
  MedicationEditor: { medicationId: string } | undefined;
};

/** The routes of the editor's own navigator, which share one draft. */
export type EditorStackParamList = {
  EditorForm: undefined;
  EditorSchedule: undefined;
  EditorCycle: undefined;
  EditorPhases: undefined;
  EditorSound: undefined;
  EditorRepeat: undefined;
  EditorNotes: undefined;
  EditorStartChoice: undefined;
};
