export const homeWidgetRoutes = <></>;
