import { createBoundedCache } from '../../shared/createBoundedCache';
import { addDays, listDates } from '../../shared/datetime/localDate';
import { getDatePart, getStartOfDay, joinDateTime } from '../../shared/datetime/localDateTime';
import type { LocalDate, LocalDateTime } from '../../shared/datetime/types';
import { isConfirmed } from '../doses/doseEvent';
import { getFormatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import { findNextSlots } from '../schedules/revisionTimeline';
import { buildLastNightAppearance, buildTappedAppearance } from './buildDosePhases';
import { buildItemsByDate } from './buildItems';
import { getNotice } from './getNotice';
import type { SnapshotSource } from './readSnapshotSource';
import {
  type DayProgress,
  type Notice,
  type Snapshot,
  SNAPSHOT_VERSION,
  type SnapshotDay,
} from './snapshot';

const ROW_HOLD_MS = 5000;

// A day with N doses has N + 1 translated texts, which are the same in every snapshot.
const getCachedProgress = createBoundedCache<DayProgress[]>(32);

function buildProgress(scheduledCount: number): DayProgress[] {
  return Array.from({ length: scheduledCount > 0 ? scheduledCount + 1 : 0 }, (_, takenCount) => ({
    fraction: takenCount / scheduledCount,
    text: i18n.t('today:ring.fraction', { takenCount, scheduledCount }),
    label: i18n.t('today:ring.label', { takenCount, count: scheduledCount }),
  }));
}

function findLaterDoseTime(date: LocalDate, source: SnapshotSource): LocalDateTime | undefined {
  const event = source.events.find(
    candidate => getDatePart(candidate.scheduledAt) > date && !isConfirmed(candidate),
  );
  if (event) {
    return event.scheduledAt;
  }
  const projectionStart = getStartOfDay(addDays(source.range.to, 1));
  return source.medications
    .flatMap(({ revisions }) => findNextSlots(revisions, projectionStart, 1))
    .map(slot => joinDateTime(slot.date, slot.time))
    .sort()[0];
}

function buildDays(source: SnapshotSource): SnapshotDay[] {
  const formatter = getFormatter({ getSettings: () => source.localeSettings });
  const itemsByDate = buildItemsByDate(source, formatter);
  return listDates(source.range).map(date => {
    const items = itemsByDate.get(date) ?? [];
    const laterDoseTime = findLaterDoseTime(date, source);
    return {
      date,
      dateText: formatter.formatDate(date, 'shortWeekdayDayMonth'),
      laterDoseText: laterDoseTime
        ? i18n.t('today:next.later', {
            time: formatter.formatRelativeDateTime(laterDoseTime, date, true),
          })
        : i18n.t('today:next.noneLater'),
      progress: getCachedProgress(items.length, () => buildProgress(items.length)),
      items,
    };
  });
}

function listRedrawTimes(days: readonly SnapshotDay[]): LocalDateTime[] {
  const times = days.flatMap(({ date, items }) => [
    getStartOfDay(addDays(date, 1)),
    ...items.flatMap(({ phases, listedUntil }) => [...phases.map(({ from }) => from), listedUntil]),
  ]);
  return [...new Set(times)].sort();
}

function findNotice({ plus, medications, events, today }: SnapshotSource): Notice | null {
  if (!plus) {
    return getNotice('plusRequired');
  }
  const hasContent =
    medications.some(({ active }) => active) ||
    events.some(({ scheduledAt }) => getDatePart(scheduledAt) === today);
  return hasContent ? null : getNotice('noMedications');
}

export function buildSnapshot(source: SnapshotSource): Snapshot {
  const notice = findNotice(source);
  const days = notice ? [] : buildDays(source);
  return {
    version: SNAPSHOT_VERSION,
    timeZone: source.timeZone,
    notice,
    texts: {
      today: i18n.t('today:title'),
      allDone: i18n.t('today:next.allDone'),
      ended: i18n.t('today:next.ended'),
      nothingDue: i18n.t('today:next.nothingDue'),
      separator: i18n.t('doses:detailSeparator'),
    },
    tappedAppearance: buildTappedAppearance(),
    tappedLastNightAppearance: buildLastNightAppearance('taken'),
    rowHoldMs: ROW_HOLD_MS,
    redrawTimes: listRedrawTimes(days),
    days,
  };
}
