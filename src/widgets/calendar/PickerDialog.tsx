import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSameMonth } from '../../features/history/calendarGrid';
import type { LocalDate } from '../../shared/datetime/types';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { Dialog } from '../../shared/ui/Dialog';

export type PickerProps = {
  selectedDate: LocalDate;
  /** Receives a date in the chosen month. */
  onPick(date: LocalDate): void;
  onDismiss(): void;
};

type PickerDialogProps = PickerProps & {
  title: string;
  options: readonly { date: LocalDate; label: string; accessibilityLabel?: string }[];
  toolbar?: ReactNode;
};

export function PickerDialog(props: PickerDialogProps) {
  const { title, options, toolbar, selectedDate, onPick, onDismiss } = props;
  const { t } = useTranslation('common');
  const isLargeText = useIsLargeText();
  return (
    <Dialog isVisible title={title} onDismiss={onDismiss}>
      {toolbar}
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({ date, ...labels }) => (
          <Chip
            key={date}
            {...labels}
            isSelected={isSameMonth(date, selectedDate)}
            onPress={() => onPick(date)}
            style={[styles.option, isLargeText && styles.wideOption]}
          />
        ))}
      </View>
      <Button variant="text" label={t('cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs },
  wideOption: { flexBasis: '45%' },
});
