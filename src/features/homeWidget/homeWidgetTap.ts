import { z } from 'zod';

import type { ClockReading } from '../../shared/datetime/clockReading';
import { localDateTimeSchema } from '../../shared/datetime/schemas';
import type { SqlExecutor } from '../../shared/services/Database';
import { canQuickLog, getDoseStatus } from '../doses/doseStatus';
import { recordDoseStatus } from '../doses/recordDoseStatus';
import { createWallClockReading } from './wallClock';

/** The content of an action file. ios/DosedayWidget/Tap.swift declares the same fields. */
export const homeWidgetTapSchema = z.object({
  eventId: z.string(),
  /** Epoch milliseconds. */
  instant: z.int().positive(),
  /** The wall-clock time in the zone of the tap. */
  dateTime: localDateTimeSchema,
});

export type HomeWidgetTap = z.infer<typeof homeWidgetTapSchema>;

/** Returns undefined when `json` is corrupt. */
export function parseTap(json: string): HomeWidgetTap | undefined {
  try {
    return homeWidgetTapSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * Logs the dose as taken at the time of `tap`, if one tap could log it then and nothing has
 * changed it since. Recording a tap again changes nothing.
 */
export function recordTap(tx: SqlExecutor, now: ClockReading, tap: HomeWidgetTap) {
  const tapTime = createWallClockReading(tap.dateTime, now.timeZone);
  return recordDoseStatus(tx, now, [tap.eventId], event => {
    const isLatest = tap.instant > (event.updatedAt ?? 0);
    const canLog = canQuickLog({ ...event, status: getDoseStatus(event, tapTime) }, tapTime);
    return isLatest && canLog
      ? { status: 'taken', actionAt: tap.dateTime, changedAt: tap.instant }
      : null;
  });
}
