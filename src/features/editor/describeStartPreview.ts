import { countMinutesBetween } from '../../shared/datetime/localDateTime';
import type { LocalDate } from '../../shared/datetime/types';
import type { Dose } from '../doses/doseEvent';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { StartPreview } from './startChoice';

/** "11 hours later". Gaps under two hours are given in minutes, and under two days in hours. */
function describeGap(first: Dose, second: Dose): string {
  const minuteCount = countMinutesBetween(first.scheduledAt, second.scheduledAt);
  if (minuteCount < 120) {
    return i18n.t('editor:start.gapMinutes', { count: minuteCount });
  }
  const hourCount = Math.round(minuteCount / 60);
  return hourCount < 48
    ? i18n.t('editor:start.gapHours', { count: hourCount })
    : i18n.t('editor:start.gapDays', { count: Math.round(hourCount / 24) });
}

/** One line per dose, with the gap across the change, and the amounts when they differ. */
export function describeStartPreview(
  { lastDose, nextDoses }: StartPreview,
  today: LocalDate,
  formatter: Formatter,
): string {
  const formatAmount = ({ amount, unit }: Dose) => formatter.formatAmount(amount, unit);
  const amounts = new Set([...(lastDose ? [lastDose] : []), ...nextDoses].map(formatAmount));

  function describeDose(key: 'lastDose' | 'nextDose' | 'laterDose', dose: Dose): string {
    const parts = [
      formatter.formatRelativeDateTime(dose.scheduledAt, today, true),
      amounts.size > 1 && formatAmount(dose),
      key === 'nextDose' && lastDose && describeGap(lastDose, dose),
      dose.status !== 'pending' && i18n.t(`editor:start.status.${dose.status}`),
    ];
    const text = parts.filter(Boolean).join(i18n.t('format:listSeparator'));
    return i18n.t(`editor:start.${key}`, { dose: text });
  }

  const [nextDose, laterDose] = nextDoses;
  const lines = [
    lastDose && describeDose('lastDose', lastDose),
    nextDose ? describeDose('nextDose', nextDose) : i18n.t('editor:outlook.noFurtherDose'),
    laterDose && describeDose('laterDose', laterDose),
  ];
  return lines.filter(Boolean).join('\n');
}
