import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getInitialDate, getYear, type PageUnit } from '../../features/history/calendarGrid';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/useTheme';
import { IconButton } from '../../shared/ui/IconButton';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import { MonthPicker } from './MonthPicker';
import { WeekdayLabels } from './WeekdayLabels';
import { YearPicker } from './YearPicker';

const MAX_FONT_SCALE = 1.2;

/** The row needs this width, at the default text size, to show the longest month name. */
const FULL_WIDTH = 370;

type CalendarHeaderProps = {
  selectedDate: LocalDate;
  pageUnit: PageUnit;
  onPage(offset: number): void;
  onOpenDate(date: LocalDate): void;
};

export function CalendarHeader(props: CalendarHeaderProps) {
  const { selectedDate, pageUnit, onPage, onOpenDate } = props;
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { fontScale } = useTheme();
  const isNarrow = useWindowDimensions().width < FULL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const [openPicker, setOpenPicker] = useState<'month' | 'year' | null>(null);
  const month = formatDate(selectedDate, 'month');
  const year = getYear(selectedDate);

  const pickerProps = {
    selectedDate,
    onDismiss: () => setOpenPicker(null),
    onPick(date: LocalDate) {
      setOpenPicker(null);
      onOpenDate(getInitialDate(date, today));
    },
  };

  const renderSelector = (picker: 'month' | 'year', label: string, text: string) => (
    <Touchable
      aria-label={label}
      onPress={() => setOpenPicker(picker)}
      style={[styles.selector, isNarrow && styles.narrowSelector]}
    >
      <Text variant="bodyMedium" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.selectors}>
          {renderSelector(
            'month',
            t('picker.monthButton', { month }),
            isNarrow ? formatDate(selectedDate, 'shortMonth') : month,
          )}
          {renderSelector('year', t('picker.yearButton', { year }), String(year))}
        </View>
        {selectedDate !== today && (
          <Touchable
            aria-label={t('goToToday')}
            onPress={() => onOpenDate(today)}
            style={styles.todayButton}
          >
            <Text variant="labelStrong" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('today')}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          tone="secondary"
          accessibilityLabel={t(`previous.${pageUnit}`)}
          onPress={() => onPage(-1)}
        />
        <IconButton
          icon={ChevronRight}
          tone="secondary"
          accessibilityLabel={t(`next.${pageUnit}`)}
          onPress={() => onPage(1)}
        />
      </View>
      <WeekdayLabels />
      {openPicker === 'month' && <MonthPicker {...pickerProps} />}
      {openPicker === 'year' && <YearPicker {...pickerProps} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.sm, paddingTop: spacing.xs, backgroundColor: colors.surface },
  row: { flexDirection: 'row', paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  selectors: {
    flexShrink: 1,
    flexDirection: 'row',
    gap: 1,
    marginRight: 'auto',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  selector: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.fill,
  },
  narrowSelector: { paddingHorizontal: spacing.md },
  todayButton: { alignItems: 'center', justifyContent: 'center', paddingLeft: spacing.xs },
}));
