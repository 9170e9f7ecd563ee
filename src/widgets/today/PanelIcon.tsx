import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii } from '../../shared/theme/metrics';
import { Icon } from '../../shared/ui/Icon';

/** Takes an avatar's position in the header panel. */
export function PanelIcon({ icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon icon={icon} tone="onGradient" size={22} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onGradientTrack,
  },
}));
