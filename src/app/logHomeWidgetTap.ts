import { recordTap } from '../features/homeWidget/homeWidgetTap';
import { readClock } from '../shared/datetime/clockReading';
import { commitChange } from '../shared/store/thunk';
import type { AppRuntime } from './createAppRuntime';

/**
 * Handles a check button of the Android widget, also in a headless process. Resolves when the
 * reminders and the snapshot are up to date. It never rejects.
 */
export async function logHomeWidgetTap(runtime: AppRuntime, eventId: string): Promise<void> {
  const { clock, logger } = runtime.services;
  const { instant, dateTime } = readClock(clock);
  // After a cold start, this waits for the migration.
  await runtime.refresh();
  await runtime.store
    .dispatch(commitChange((tx, now) => recordTap(tx, now, { eventId, instant, dateTime })))
    .catch(error => logger.logError('log widget tap', error));
  await runtime.refresh();
}
