import { FlatList, View } from 'react-native';

import { describeDay, describeDayProgress } from '../../features/history/describeHistory';
import { useCalendarCounts, useCalendarDay } from '../../features/history/historyQueries';
import { getEntryKey, isExtraDose } from '../../features/history/logEntry';
import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { spacing } from '../../shared/theme/metrics';
import { Screen } from '../../shared/ui/screen/Screen';
import { CalendarHeader } from '../../widgets/calendar/CalendarHeader';
import { DayPlaceholder } from '../../widgets/calendar/DayPlaceholder';
import { MonthSummary } from '../../widgets/calendar/MonthSummary';
import { SwipePager } from '../../widgets/calendar/SwipePager';
import { useCalendarState } from '../../widgets/calendar/useCalendarState';
import { WeekRow } from '../../widgets/calendar/WeekRow';
import { DoseRow } from '../../widgets/doses/DoseRow';
import { ExtraDoseRow } from '../../widgets/doses/ExtraDoseRow';
import { DayGroupHeader } from '../../widgets/history/DayGroupHeader';
import { DayGroupRow } from '../../widgets/history/DayGroupRow';

export function CalendarScreen() {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const calendar = useCalendarState();
  const { selectedDate, grid, pinnedWeek, selectDate, turnPage } = calendar;
  const month = useCalendarCounts(grid.range);
  const day = useCalendarDay(selectedDate);
  const isError = month.isError || day.isError;
  const entries = isError ? [] : day.data?.entries ?? [];
  const weekProps = { selectedDate, countsByDate: month.data, onSelect: selectDate };

  function retry() {
    month.retry();
    day.retry();
  }

  const panel = (
    <>
      <SwipePager onPage={turnPage}>
        {grid.weeks.map(week => (
          <WeekRow key={week[0]} {...weekProps} dates={week === pinnedWeek ? [] : week} />
        ))}
      </SwipePager>
      <MonthSummary
        selectedDate={selectedDate}
        countsByDate={month.data}
        onLayout={calendar.handleSummaryLayout}
      />
      <DayGroupHeader
        title={describeDay(selectedDate, today, formatter)}
        detail={day.data && describeDayProgress(day.data.counts, formatter)}
      />
    </>
  );

  return (
    <Screen
      hasSurfaceHeader
      isScrollable={false}
      header={
        <CalendarHeader
          selectedDate={selectedDate}
          pageUnit={calendar.pageUnit}
          onPage={turnPage}
          onOpenDate={calendar.openDate}
        />
      }
    >
      {pinnedWeek && (
        <View style={styles.pinnedWeek}>
          <SwipePager onPage={turnPage}>
            <WeekRow {...weekProps} dates={pinnedWeek} showsAdjacentMonths />
          </SwipePager>
        </View>
      )}
      <FlatList
        {...calendar.listProps}
        data={entries}
        keyExtractor={getEntryKey}
        bounces={false}
        contentContainerStyle={[styles.content, { minHeight: calendar.minContentHeight }]}
        ListHeaderComponent={panel}
        ListEmptyComponent={
          <DayGroupRow>
            <DayPlaceholder isLoading={!day.data} isError={isError} onRetry={retry} />
          </DayGroupRow>
        }
        renderItem={({ item, index }) => (
          <DayGroupRow index={index} rowCount={entries.length}>
            {isExtraDose(item) ? <ExtraDoseRow dose={item} /> : <DoseRow dose={item} />}
          </DayGroupRow>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingBottom: spacing.lg },
  pinnedWeek: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
}));
