import { PaywallScreen } from '../../screens/billing/PaywallScreen';
import { CsvExportScreen } from '../../screens/csvExport/CsvExportScreen';
import { DisclaimerScreen } from '../../screens/settings/DisclaimerScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { RootStack } from './RootStack';

export const settingsRoutes = (
  <>
    <RootStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ presentation: 'fullScreenModal' }}
    />
    <RootStack.Screen name="CsvExport" component={CsvExportScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
