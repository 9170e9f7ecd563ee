import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Medication } from '../../features/medications/medicationSchema';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { sizes, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import type { Tone } from '../../shared/ui/tones';
import { Touchable } from '../../shared/ui/Touchable';
import type { LabeledAction, PressHandler } from '../../shared/ui/usePressGuard';
import { DoseTags } from './DoseTags';
import type { DoseTag } from './useDoseTags';

type DoseRowLayoutProps = {
  medication: Pick<Medication, 'id' | 'name'>;
  time: string;
  amount: string;
  status: string;
  statusTone: Tone;
  tags?: readonly DoseTag[];
  /** Without it the row is read-only. */
  onPress?: PressHandler;
  mark?: ReactNode;
  /** Makes `mark` a button of its own. */
  markAction?: LabeledAction;
};

/** The layout of scheduled and extra doses. Large text moves the time above the name. */
export function DoseRowLayout(props: DoseRowLayoutProps) {
  const { medication, time, amount, status, statusTone, tags = [] } = props;
  const { onPress, mark, markAction } = props;
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const label = joinLabels(time, medication.name, amount, status, ...tags.map(tag => tag.label));
  // A 12-hour time has its day period on a second line.
  const [clockTime, ...dayPeriod] = time.split(/\s(?=\D)/);

  const content = (
    <>
      {!isLargeText && (
        <>
          <View style={styles.time}>
            <Text variant="bodyMedium" tone="secondary" isTabular>
              {clockTime}
            </Text>
            {dayPeriod.length > 0 && (
              <Text variant="caption" tone="secondary">
                {dayPeriod.join(' ')}
              </Text>
            )}
          </View>
          <View style={styles.divider} />
          <Avatar id={medication.id} name={medication.name} size={36} />
        </>
      )}
      <View style={styles.body}>
        {isLargeText && (
          <Text variant="labelMedium" tone="secondary" isTabular>
            {time}
          </Text>
        )}
        <Text variant="bodyMedium">{medication.name}</Text>
        <Text variant="label" tone="secondary">
          {amount}
          {isLargeText ? '\n' : t('detailSeparator')}
          <Text variant="labelMedium" tone={statusTone}>
            {status}
          </Text>
        </Text>
        <DoseTags tags={tags} />
      </View>
      {mark && !markAction ? <View style={styles.staticMark}>{mark}</View> : null}
    </>
  );

  const mainStyle = [styles.main, !markAction && styles.mainWithoutButton];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={mainStyle}>
          {content}
        </View>
      )}
      {markAction && (
        <Touchable aria-label={markAction.label} onPress={markAction.onPress} style={styles.button}>
          {mark}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.inset,
    paddingVertical: spacing.md,
  },
  mainWithoutButton: { paddingRight: spacing.sm },
  time: { minWidth: 48, alignItems: 'center' },
  divider: { width: 1, height: 36, backgroundColor: colors.track },
  body: { flex: 1, gap: 1 },
  staticMark: { width: sizes.touchTarget, alignItems: 'center' },
  button: { width: sizes.touchTarget + spacing.lg, alignItems: 'center', justifyContent: 'center' },
}));
