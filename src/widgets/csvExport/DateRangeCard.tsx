import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  isRangeReversed,
  RANGE_PRESETS,
  type RangePreset,
} from '../../features/csvExport/rangePresets';
import { useFormatter } from '../../features/localization/useFormatter';
import type { DateRange } from '../../shared/datetime/types';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { ErrorText } from '../../shared/ui/ErrorText';
import { SelectField } from '../../shared/ui/SelectField';
import { SplitRow } from '../../shared/ui/SplitRow';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';

export type RangeSelection = RangePreset | DateRange;

type DateRangeCardProps = {
  selection: RangeSelection;
  /** The dates that `selection` stands for. */
  range: DateRange;
  isDisabled: boolean;
  onChange(selection: RangeSelection): void;
};

const RANGE_BOUNDS = ['from', 'to'] as const;

export function DateRangeCard({ selection, range, isDisabled, onChange }: DateRangeCardProps) {
  const { t } = useTranslation('csvExport');
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const { pickDate, picker } = useDateTimePicker();

  async function pickBound(bound: keyof DateRange) {
    const date = await pickDate({ title: t(`range.${bound}`), value: range[bound] });
    if (date) {
      onChange({ ...range, [bound]: date });
    }
  }

  return (
    <Card variant="form">
      <ChipGroup role="radiogroup" aria-label={t('range.title')} style={styles.presets}>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`presets.${preset}`)}
            isSelected={preset === selection}
            isDisabled={isDisabled}
            onPress={() => onChange(preset)}
            style={isLargeText ? styles.fullWidthChip : styles.halfWidthChip}
          />
        ))}
      </ChipGroup>
      <SplitRow>
        {RANGE_BOUNDS.map(bound => (
          <SelectField
            key={bound}
            label={t(`range.${bound}`)}
            value={formatDate(range[bound], 'dayMonthYear')}
            icon={CalendarDays}
            isDisabled={isDisabled}
            onPress={() => pickBound(bound)}
          />
        ))}
      </SplitRow>
      <ErrorText message={isRangeReversed(range) ? t('range.reversed') : undefined} />
      {picker}
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: spacing.md },
  halfWidthChip: { flexGrow: 1, flexBasis: '40%' },
  fullWidthChip: { width: '100%' },
});
