import { PaywallScreen } from '../../screens/billing/PaywallScreen';
import { CsvExportScreen } from '../../screens/csvExport/CsvExportScreen';
import { DisclaimerScreen } from '../../screens/settings/DisclaimerScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { RootStack } from './RootStack';

export const settingsRoutes = (
  <>
    {/* An iOS `fullScreenModal` detaches the root view, so the lock could not cover it. */}
    <RootStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
    <RootStack.Screen name="CsvExport" component={CsvExportScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
