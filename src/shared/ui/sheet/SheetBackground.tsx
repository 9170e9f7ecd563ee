import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';

/** Replaces the library's background, which screen readers announce as an untranslated slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
