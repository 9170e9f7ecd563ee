import { readSettings } from '../../shared/database/settingsRepository';
import { readClock } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import type { Services } from '../../shared/services/Services';
import { STORED_DAYS_AHEAD } from '../doses/doseEvent';
import { readDoseEvents } from '../doses/doseEventRepository';
import { readMedications } from '../medications/medicationRepository';

/** Everything that a snapshot depends on. It excludes the time of day. */
export type SnapshotSource = Awaited<ReturnType<typeof readSnapshotSource>>;

export function readSnapshotSource({ database, clock, locale }: Services) {
  const { date: today, timeZone } = readClock(clock);
  const range = { from: addDays(today, -1), to: addDays(today, STORED_DAYS_AHEAD) };
  return database.transaction(async tx => {
    const { plus, lockEnabled } = await readSettings(tx);
    return {
      today,
      range,
      timeZone,
      localeSettings: locale.getSettings(),
      plus,
      lockEnabled,
      medications: await readMedications(tx),
      events: await readDoseEvents(tx, range),
    };
  });
}
