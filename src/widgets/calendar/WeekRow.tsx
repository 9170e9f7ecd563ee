import { StyleSheet, View } from 'react-native';

import { isSameMonth } from '../../features/history/calendarGrid';
import { EMPTY_COUNTS } from '../../features/history/doseCounts';
import type { CountsByDate } from '../../features/history/historyRepository';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { DayCell } from './DayCell';

export const WEEK_ROW_HEIGHT = 50;

export type WeekRowProps = {
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  countsByDate: CountsByDate | undefined;
  showsAdjacentMonths?: boolean;
  onSelect(date: LocalDate): void;
};

export function WeekRow(props: WeekRowProps) {
  const { dates, selectedDate, countsByDate, showsAdjacentMonths, onSelect } = props;
  const today = useToday();
  return (
    <View style={styles.row}>
      {dates.map(date => (
        <View key={date} style={styles.column}>
          {(showsAdjacentMonths || isSameMonth(date, selectedDate)) && (
            <DayCell
              date={date}
              counts={countsByDate && (countsByDate[date] ?? EMPTY_COUNTS)}
              isSelected={date === selectedDate}
              isToday={date === today}
              onSelect={onSelect}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: WEEK_ROW_HEIGHT, flexDirection: 'row', paddingHorizontal: spacing.xs },
  column: { flex: 1 },
});
