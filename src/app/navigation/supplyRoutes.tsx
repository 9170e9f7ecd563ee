import { SupplyEntrySheetScreen } from '../../screens/supply/SupplyEntrySheetScreen';
import { SupplyScreen } from '../../screens/supply/SupplyScreen';
import { SupplySettingsScreen } from '../../screens/supply/SupplySettingsScreen';
import { sheetScreenOptions } from '../../shared/ui/sheet/sheetScreenOptions';
import { RootStack } from './RootStack';

export const supplyRoutes = (
  <>
    <RootStack.Screen name="Supply" component={SupplyScreen} />
    <RootStack.Screen name="SupplySettings" component={SupplySettingsScreen} />
    <RootStack.Screen
      name="SupplyEntrySheet"
      component={SupplyEntrySheetScreen}
      options={sheetScreenOptions}
    />
  </>
);
