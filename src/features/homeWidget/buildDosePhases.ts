import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays, getLater } from '../../shared/datetime/localDate';
import { getDatePart, getStartOfDay } from '../../shared/datetime/localDateTime';
import { resolveDateTime } from '../../shared/datetime/resolveInstant';
import { describeDoseStatus, getDisplayStatus } from '../doses/describeDoseStatus';
import type { DoseEvent } from '../doses/doseEvent';
import {
  canQuickLog,
  getDoseStatus,
  getMissedInstant,
  LAST_NIGHT_MS,
  QUICK_LOG_LEAD_MS,
} from '../doses/doseStatus';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { DoseAppearance, SnapshotItem } from './snapshot';
import { createWallClockReading, toWallClockThreshold } from './wallClock';

const RANKS = { loggable: 0, missed: 1, lastNight: 1, upcoming: 2, confirmed: 3 };

export function buildLastNightAppearance(status: DoseAppearance['status']): DoseAppearance {
  const statusText = i18n.t('homeWidget:lastNightStatus', {
    status: i18n.t(`doses:status.${status}`),
  });
  return { status, statusText, canLog: false, rank: RANKS.lastNight, headline: null };
}

export function buildTappedAppearance(): DoseAppearance {
  const statusText = i18n.t('doses:status.taken');
  return { status: 'taken', statusText, canLog: false, rank: RANKS.confirmed, headline: null };
}

function buildAppearance(
  event: DoseEvent,
  reading: ClockReading,
  formatter: Formatter,
): DoseAppearance {
  const dose = { ...event, status: getDoseStatus(event, reading) };
  const status = getDisplayStatus(dose, reading);
  if (getDatePart(dose.scheduledAt) < reading.date) {
    return buildLastNightAppearance(status);
  }
  const statusText = describeDoseStatus(dose, reading, formatter);
  if (dose.status !== 'pending') {
    const rank = status === 'missed' ? RANKS.missed : RANKS.confirmed;
    return { status, statusText, canLog: false, rank, headline: null };
  }
  const canLog = canQuickLog(dose, reading);
  // The headline can wrap, but not between "1:00" and "PM".
  const time = formatter.formatTimePart(dose.scheduledAt).replace(/ /g, '\u00A0');
  const headline = status === 'due' ? statusText : i18n.t('homeWidget:nextAt', { time });
  return { status, statusText, canLog, rank: canLog ? RANKS.loggable : RANKS.upcoming, headline };
}

/** Evaluates Today's rules at each time at which their result for `event` can change. */
export function buildDosePhases(
  event: DoseEvent,
  timeZone: string,
  formatter: Formatter,
): Pick<SnapshotItem, 'phases' | 'listedUntil'> {
  const { scheduledAt } = event;
  const instant = resolveDateTime(scheduledAt, timeZone);
  const dayStart = getStartOfDay(getDatePart(scheduledAt));
  const midnight = getStartOfDay(addDays(getDatePart(scheduledAt), 1));
  const listedUntil = getLater(midnight, toWallClockThreshold(instant + LAST_NIGHT_MS, timeZone));
  const thresholds = [
    dayStart,
    getLater(dayStart, toWallClockThreshold(instant - QUICK_LOG_LEAD_MS, timeZone)),
    toWallClockThreshold(instant, timeZone),
    toWallClockThreshold(getMissedInstant(scheduledAt, timeZone), timeZone),
    midnight,
  ];

  const phases = [...new Set(thresholds)]
    .filter(from => from < listedUntil)
    .sort()
    .map(from => ({
      from,
      appearance: buildAppearance(event, createWallClockReading(from, timeZone), formatter),
    }))
    .filter(({ appearance }, index, candidates) => {
      const previous = candidates[index - 1]?.appearance;
      return (
        previous?.statusText !== appearance.statusText || previous.canLog !== appearance.canLog
      );
    });
  return { phases, listedUntil };
}
