import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { TabBarItem } from './TabBarItem';

/** Reads each route's `title`, `tabBarIcon` and `tabBarAccessibilityLabel` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textSecondary;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <TabBarItem
            key={route.key}
            label={options?.title ?? route.name}
            accessibilityLabel={options?.tabBarAccessibilityLabel}
            isSelected={isSelected}
            onPress={selectTab}
          >
            {options?.tabBarIcon?.({ focused: isSelected, color, size: sizes.icon })}
          </TabBarItem>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.fill,
    backgroundColor: colors.surface,
  },
}));
