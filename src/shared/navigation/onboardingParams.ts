export type OnboardingParamList = {
  Onboarding: undefined;
};
