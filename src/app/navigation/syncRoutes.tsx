export const syncRoutes = <></>;
