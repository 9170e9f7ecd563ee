import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCounts } from '../../features/history/describeHistory';
import { type DoseCounts, getDayMark } from '../../features/history/doseCounts';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii } from '../../shared/theme/metrics';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { DayMarkIcon } from './DayMarkIcon';

type DayCellProps = {
  date: LocalDate;
  /** Undefined while the month is loading. */
  counts: DoseCounts | undefined;
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: LocalDate): void;
};

function DayCellContent(props: DayCellProps) {
  const { date, counts, isSelected, isToday, onSelect } = props;
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabels(
        isToday && t('today'),
        formatter.formatDate(date, 'dayMonth'),
        counts && describeCounts(counts, formatter),
      )}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={isToday ? 'bodyStrong' : 'bodyMedium'}
        tone={isToday ? 'accent' : 'primary'}
        maxFontSizeMultiplier={1.4}
      >
        {Number(date.slice(8))}
      </Text>
      <DayMarkIcon mark={counts && getDayMark(counts)} />
    </Touchable>
  );
}

export const DayCell = memo(DayCellContent);

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    // Seven cells must fit the narrowest screen.
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.cell,
    borderColor: colors.transparent,
  },
  today: { backgroundColor: colors.fill },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
}));
