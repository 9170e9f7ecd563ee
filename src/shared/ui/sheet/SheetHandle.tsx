import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
}));
