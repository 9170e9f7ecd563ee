export type SupplyParamList = {
  Supply: { medicationId: string };
};
