import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { MedicationsScreen } from '../../screens/medications/MedicationsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { TabParamList } from '../../shared/navigation/routes';
import { createTabIcon } from '../../shared/ui/createTabIcon';
import { TabBar } from '../../shared/ui/TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Today: createTabIcon(House),
  Calendar: createTabIcon(CalendarDays),
  Medications: createTabIcon(Pill),
  Settings: createTabIcon(Settings),
};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const { t } = useTranslation('app');
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: TAB_ICONS[route.name],
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Medications" component={MedicationsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
