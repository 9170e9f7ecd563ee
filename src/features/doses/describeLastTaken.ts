import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';

/** "Last taken yesterday at 20:03". */
export function describeLastTaken(
  takenAt: LocalDateTime | null,
  today: LocalDate,
  formatter: Formatter,
): string {
  return takenAt === null
    ? i18n.t('doses:neverTaken')
    : i18n.t('doses:lastTaken', { time: formatter.formatRelativeDateTime(takenAt, today, true) });
}
