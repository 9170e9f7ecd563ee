import { DoseSheetScreen } from '../../screens/doses/DoseSheetScreen';
import { ExtraDoseSheetScreen } from '../../screens/doses/ExtraDoseSheetScreen';
import { sheetScreenOptions } from '../../shared/ui/sheet/sheetScreenOptions';
import { RootStack } from './RootStack';

export const doseRoutes = (
  <RootStack.Group screenOptions={sheetScreenOptions}>
    <RootStack.Screen name="DoseSheet" component={DoseSheetScreen} />
    <RootStack.Screen name="ExtraDoseSheet" component={ExtraDoseSheetScreen} />
  </RootStack.Group>
);
