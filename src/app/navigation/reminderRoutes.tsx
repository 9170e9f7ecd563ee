export const reminderRoutes = <></>;
