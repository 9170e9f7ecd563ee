import type { ClockReading } from '../../shared/datetime/clockReading';
import { MS_PER_MINUTE } from '../../shared/datetime/localDateTime';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { Formatter } from '../localization/formatter';
import { i18n } from '../localization/i18n';
import type { SyncFailure, SyncProgress, SyncStatus } from './syncSlice';

export type SyncStatusText = {
  state: 'upToDate' | 'working' | 'offline' | 'failed';
  title: string;
  details: string[];
};

/** A shorter outage is not reported on Today. */
const STALE_AFTER_MS = 5 * MS_PER_MINUTE;

const FAILURE_KEYS = {
  network: 'offline',
  invalidResponse: 'offline',
  unavailable: 'unavailable',
  quotaExceeded: 'quotaExceeded',
  rejected: 'failed',
  unknownCursor: 'failed',
  storeDeleted: 'failed',
  device: 'failed',
} as const satisfies Record<SyncFailure, string>;

function describeProgress(progress: SyncProgress, formatter: Formatter): string {
  return progress.phase === 'upload'
    ? i18n.t('sync:status.uploaded', { percent: formatter.formatPercent(progress.fraction) })
    : i18n.t('sync:status.downloaded', {
        count: progress.recordCount,
        formattedCount: formatter.formatCount(progress.recordCount),
      });
}

function describeLastSync(lastSyncedAt: number, now: ClockReading, formatter: Formatter): string {
  const dateTime = toLocalDateTime(lastSyncedAt, now.timeZone);
  const time = formatter.formatRelativeDateTime(dateTime, now.date, true);
  return i18n.t('sync:status.lastSynced', { time });
}

/** Why this device may lack another device's changes. Null when it is current, or the only one. */
export function describeStaleSync(
  { summary, progress, failure }: SyncStatus,
  now: ClockReading,
  formatter: Formatter,
): string | null {
  if (progress?.phase === 'download') {
    return i18n.t('sync:status.download');
  }
  if (!failure || !summary?.hasOtherDevices) {
    return null;
  }
  const { lastSyncedAt } = summary;
  if (lastSyncedAt === null) {
    return i18n.t('sync:status.failed');
  }
  return now.instant - lastSyncedAt >= STALE_AFTER_MS
    ? describeLastSync(lastSyncedAt, now, formatter)
    : null;
}

/** The status line while sync is on. */
export function describeSyncStatus(
  { summary, progress, failure }: SyncStatus,
  now: ClockReading,
  formatter: Formatter,
): SyncStatusText {
  if (progress) {
    const title = i18n.t(`sync:status.${progress.phase}`);
    return { state: 'working', title, details: [describeProgress(progress, formatter)] };
  }

  const { queuedCount = 0, lastSyncedAt = null } = summary ?? {};
  const details: string[] = [];
  if (queuedCount > 0) {
    const formattedCount = formatter.formatCount(queuedCount);
    details.push(i18n.t('sync:status.queued', { count: queuedCount, formattedCount }));
  }
  if (lastSyncedAt !== null) {
    details.push(describeLastSync(lastSyncedAt, now, formatter));
  }

  if (failure) {
    const key = FAILURE_KEYS[failure];
    const state = key === 'offline' ? 'offline' : 'failed';
    return { state, title: i18n.t(`sync:status.${key}`), details };
  }
  if (lastSyncedAt === null) {
    return { state: 'working', title: i18n.t('sync:status.connecting'), details };
  }
  return queuedCount > 0
    ? { state: 'working', title: i18n.t('sync:status.sending'), details }
    : { state: 'upToDate', title: i18n.t('sync:status.upToDate'), details };
}
