import { useMemo, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent, NativeScrollEvent } from 'react-native';

import {
  getMonthGrid,
  getPageDate,
  isSameMonth,
  type PageUnit,
} from '../../features/history/calendarGrid';
import type { LogEntry } from '../../features/history/logEntry';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { useTheme } from '../../shared/theme/useTheme';
import { WEEK_ROW_HEIGHT } from './WeekRow';

const MAX_WEEK_COUNT = 6;

/** The day's header and its first row. */
const MIN_VISIBLE_DAY_HEIGHT = 110;

/**
 * The selection and the collapsing of the month. The month scrolls with the list, and the selected
 * week stays pinned once it reaches the top. When only that week is left, paging moves by weeks.
 */
export function useCalendarState() {
  const today = useToday();
  const { weekdays } = useFormatter();
  const { isReducedMotion } = useTheme();
  const listRef = useRef<FlatList<LogEntry>>(null);
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [scrolledWeekCount, setScrolledWeekCount] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);

  const selectedDate = chosenDate ?? today;
  const grid = useMemo(() => getMonthGrid(selectedDate, weekdays), [selectedDate, weekdays]);
  const isCollapsed = scrolledWeekCount >= grid.weeks.length;
  const pageUnit: PageUnit = isCollapsed ? 'week' : 'month';
  const getCollapsedOffset = (weekCount: number) =>
    (weekCount - 1) * WEEK_ROW_HEIGHT + summaryHeight;
  const isDayOffScreen =
    listHeight > 0 &&
    listHeight < grid.weeks.length * WEEK_ROW_HEIGHT + summaryHeight + MIN_VISIBLE_DAY_HEIGHT;

  function showDate(date: LocalDate, shouldCollapse: boolean) {
    setChosenDate(date === today ? null : date);
    if (shouldCollapse) {
      const offset = getCollapsedOffset(getMonthGrid(date, weekdays).weeks.length);
      listRef.current?.scrollToOffset({ offset, animated: !isCollapsed && !isReducedMotion });
    } else if (!isSameMonth(date, selectedDate)) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }

  const openDate = (date: LocalDate) => showDate(date, isCollapsed);

  return {
    selectedDate,
    grid,
    pageUnit,
    pinnedWeek: grid.weeks.slice(0, scrolledWeekCount).find(week => week.includes(selectedDate)),
    /** For a pressed day. It also collapses a month that leaves no room for the day's doses. */
    selectDate: (date: LocalDate) => showDate(date, isCollapsed || isDayOffScreen),
    openDate,
    turnPage: (offset: number) => openDate(getPageDate(selectedDate, pageUnit, offset, today)),
    // A day with few doses would otherwise leave the list too short to keep the month collapsed.
    minContentHeight:
      isCollapsed || isDayOffScreen ? listHeight + getCollapsedOffset(MAX_WEEK_COUNT) : undefined,
    handleSummaryLayout: (event: LayoutChangeEvent) =>
      setSummaryHeight(event.nativeEvent.layout.height),
    listProps: {
      ref: listRef,
      scrollEventThrottle: 16,
      onLayout: (event: LayoutChangeEvent) => setListHeight(event.nativeEvent.layout.height),
      onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
        const weekCount = Math.ceil(nativeEvent.contentOffset.y / WEEK_ROW_HEIGHT);
        setScrolledWeekCount(Math.min(Math.max(weekCount, 0), MAX_WEEK_COUNT));
      },
    },
  };
}
