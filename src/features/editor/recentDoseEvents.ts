import { readClock } from '../../shared/datetime/clockReading';
import { getStartOfDay } from '../../shared/datetime/localDateTime';
import { defineQuery } from '../../shared/store/defineQuery';
import { selectDoseEvents } from '../doses/doseEventRepository';

/** A medication's visible events, from its last one before today onwards. */
export const useRecentDoseEvents = defineQuery(
  'editorRecentDoseEvents',
  ({ database, clock }, medicationId: string) => {
    const todayStart = getStartOfDay(readClock(clock).date);
    return selectDoseEvents(
      database,
      `FROM visible_dose_events AS event
       WHERE medication_id = ? AND scheduled_at >= coalesce(
         (SELECT scheduled_at FROM visible_dose_events WHERE medication_id = ? AND scheduled_at < ?
          ORDER BY scheduled_at DESC LIMIT 1), ?)
       ORDER BY scheduled_at`,
      [medicationId, medicationId, todayStart, todayStart],
    );
  },
);
