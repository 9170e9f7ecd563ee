export type SyncParamList = {
  Sync: undefined;
  JoinSync: undefined;
  /** Open it with `showRecoveryCode`, which authenticates first. */
  RecoveryCode: undefined;
  SyncServer: { turnsOnSync: boolean };
  ArchiveDuplicate: { medicationIds: string[] };
};
