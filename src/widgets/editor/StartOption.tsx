import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dose } from '../../features/doses/doseEvent';
import type { StartPreview } from '../../features/editor/startChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { joinLabels } from '../../shared/ui/joinLabels';
import { OptionRow } from '../../shared/ui/OptionRow';

type StartOptionProps = {
  title: string;
  /** Undefined while the option has no date. */
  preview: StartPreview | undefined;
  value?: string;
  isSelected: boolean;
  onPress(): unknown;
};

/** One start of a schedule change, with the doses on either side of it. */
export function StartOption({ preview, ...props }: StartOptionProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const formatDose = (dose: Dose) =>
    formatter.formatRelativeDateTime(dose.scheduledAt, today, true);

  function describePreview({ lastDose, nextDoses }: StartPreview): string {
    const [nextDose, laterDose] = nextDoses;
    const status =
      lastDose && lastDose.status !== 'pending' && t(`start.status.${lastDose.status}`);
    return [
      lastDose &&
        t('start.lastDose', { dose: joinLabels(formatDose(lastDose), status || undefined) }),
      nextDose ? t('start.nextDose', { dose: formatDose(nextDose) }) : t('outlook.noFurtherDose'),
      laterDose && t('start.laterDose', { dose: formatDose(laterDose) }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return (
    <View style={[styles.option, props.isSelected && styles.selected]}>
      <OptionRow {...props} description={preview && describePreview(preview)} style={styles.row} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: { borderRadius: radii.control, borderWidth: 2, borderColor: colors.fill },
  selected: { borderColor: colors.accentFill },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
