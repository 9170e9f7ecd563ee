export const onboardingRoutes = <></>;
