export const backupRoutes = <></>;
