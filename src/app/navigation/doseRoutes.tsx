export const doseRoutes = <></>;
