export const historyRoutes = <></>;
