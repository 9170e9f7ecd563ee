export type HistoryParamList = {
  MissedReview: undefined;
  MedicationDetail: { medicationId: string };
};
