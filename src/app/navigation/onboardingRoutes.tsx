import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { RootStack } from './RootStack';

export const onboardingRoutes = <RootStack.Screen name="Onboarding" component={OnboardingScreen} />;
