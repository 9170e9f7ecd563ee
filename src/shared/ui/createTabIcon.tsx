import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';

/** Builds a route's `tabBarIcon` option. The selected tab also has a heavier stroke. */
export function createTabIcon(icon: LucideIcon) {
  return function renderTabIcon({ focused }: { focused: boolean }) {
    return (
      <Icon icon={icon} tone={focused ? 'accent' : 'secondary'} strokeWidth={focused ? 2.4 : 1.8} />
    );
  };
}
