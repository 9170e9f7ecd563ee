export const supplyRoutes = <></>;
