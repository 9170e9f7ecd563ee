import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, marginHorizontal: spacing.inset, backgroundColor: colors.fill },
}));
