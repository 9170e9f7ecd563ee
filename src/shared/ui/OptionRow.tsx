import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes } from '../theme/metrics';
import { ListRow, type ListRowProps } from './ListRow';
import type { PressHandler } from './usePressGuard';

type OptionRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'value' | 'trailing' | 'isDisabled' | 'accessibilityLabel' | 'style'
> & {
  isSelected: boolean;
  onPress: PressHandler;
};

/** One choice among several. */
export function OptionRow({ isSelected, ...props }: OptionRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      leading={<View style={[styles.radio, isSelected && styles.selectedRadio]} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  radio: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.icon,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accentFill },
}));
