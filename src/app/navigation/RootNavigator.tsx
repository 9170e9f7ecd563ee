import { useSelector } from 'react-redux';

import { selectIsOnboardingDone } from '../../features/settings/onboardingSlice';
import { backupRoutes } from './backupRoutes';
import { doseRoutes } from './doseRoutes';
import { editorRoutes } from './editorRoutes';
import { historyRoutes } from './historyRoutes';
import { homeWidgetRoutes } from './homeWidgetRoutes';
import { onboardingRoutes } from './onboardingRoutes';
import { reminderRoutes } from './reminderRoutes';
import { RootStack } from './RootStack';
import { settingsRoutes } from './settingsRoutes';
import { supplyRoutes } from './supplyRoutes';
import { syncRoutes } from './syncRoutes';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const isOnboardingDone = useSelector(selectIsOnboardingDone);
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingDone ? (
        <RootStack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        onboardingRoutes
      )}
      {doseRoutes}
      {editorRoutes}
      {historyRoutes}
      {supplyRoutes}
      {settingsRoutes}
      {reminderRoutes}
      {homeWidgetRoutes}
      {syncRoutes}
      {backupRoutes}
    </RootStack.Navigator>
  );
}
