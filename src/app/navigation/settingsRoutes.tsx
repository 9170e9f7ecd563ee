import { PaywallScreen } from '../../screens/billing/PaywallScreen';
import { RootStack } from './RootStack';

export const settingsRoutes = (
  <>
    <RootStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
  </>
);
