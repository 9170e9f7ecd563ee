import { View } from 'react-native';

import { describeStartPreview } from '../../features/editor/describeStartPreview';
import type { StartPreview } from '../../features/editor/startChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { OptionRow } from '../../shared/ui/OptionRow';

type StartOptionProps = {
  title: string;
  /** Undefined while the option has no date. */
  preview: StartPreview | undefined;
  isSelected: boolean;
  onPress(): unknown;
};

/** One start of a schedule change, with the doses on either side of it. */
export function StartOption({ preview, ...props }: StartOptionProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const description = preview && describeStartPreview(preview, today, formatter);

  return (
    <View style={[styles.option, props.isSelected && styles.selected]}>
      <OptionRow {...props} description={description} style={styles.row} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: { borderRadius: radii.control, borderWidth: 2, borderColor: colors.fill },
  selected: { borderColor: colors.accentFill },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
}));
