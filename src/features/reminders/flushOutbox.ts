import { groupBy } from '../../shared/collections';
import type { Services } from '../../shared/services/Services';
import { getFormatter } from '../localization/formatter';
import { buildDoseNotification } from './buildDoseNotification';
import { formatDoseNotificationId } from './notificationId';
import { type DosesById, findDoses, MAX_REMINDER_AGE_MS } from './reminderDose';
import type { OutboxEntry } from './reminderLedger';

/** Displays the due entries, as one notification per kind. Resolves the entries that remain. */
export async function flushOutbox(
  { notifier, clock, locale, logger }: Services,
  outbox: readonly OutboxEntry[],
  doses: DosesById,
): Promise<OutboxEntry[]> {
  const now = clock.getNow();
  const remaining = outbox.filter(({ dueAt }) => dueAt > now);
  const dueEntries = outbox.filter(
    ({ dueAt }) => dueAt <= now && dueAt > now - MAX_REMINDER_AGE_MS,
  );

  for (const [kind, entries] of groupBy(dueEntries, entry => entry.kind)) {
    try {
      // A trigger can fire between being listed and being cancelled.
      const displayed = await notifier.getDisplayedNotifications();
      const undelivered = entries.filter(({ eventId, dueAt }) => {
        const triggerId = formatDoseNotificationId({ kind: 'dose', instant: dueAt });
        return !displayed.some(
          ({ id, eventIds }) => id === triggerId && eventIds.includes(eventId),
        );
      });
      const dueDoses = findDoses(doses, new Set(undelivered.map(({ eventId }) => eventId)));
      if (dueDoses.length > 0) {
        await notifier.display(
          buildDoseNotification({ kind, instant: now }, dueDoses, getFormatter(locale)),
        );
      }
    } catch (error) {
      logger.logError('display late reminder', error);
      remaining.push(...entries);
    }
  }
  return remaining;
}
