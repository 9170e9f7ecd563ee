import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays, countDaysBetween } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { SqlExecutor } from '../../shared/services/Database';
import { roundAmount } from '../../shared/units';
import { STORED_DAYS_AHEAD } from '../doses/doseEvent';
import { readMedicationDoseEvents } from '../doses/doseEventRepository';
import { getDefaultAmount } from '../doses/extraDoseDefaults';
import type { Medication, SupplySettings } from '../medications/medicationSchema';
import { forecastSupply, type SupplyForecast } from './forecastSupply';
import { readSupplyCounts, type SupplyCount } from './supplyCountRepository';
import { getSupplyUse, sumSupplyUse } from './supplyUse';
import { sumDosesTakenAfter } from './takenDoseRepository';

type TrackedSupply = {
  settings: SupplySettings;
  /** The id of the latest count or refill. */
  entryId: string;
};

export type KnownSupply = TrackedSupply & {
  kind: 'known';
  count: SupplyCount;
  /** The refills since `count`, oldest first. */
  refills: SupplyCount[];
  usedQuantity: number;
  /** Negative when the logged doses used more than was counted and refilled. */
  balance: number;
  /** `balance`, but at least 0. */
  remaining: number;
  forecast: SupplyForecast;
  /** The days until the run-out date. Null when there is none. */
  daysLeft: number | null;
  isLow: boolean;
  /** From 0 to 1, relative to the latest count or refill. */
  fillFraction: number;
};

/** With `unitChanged`, a dose or an entry has a unit that `settings` cannot convert. */
export type SupplyStatus = KnownSupply | (TrackedSupply & { kind: 'unitChanged' });

async function readForecast(
  db: SqlExecutor,
  { id, revisions }: Medication,
  settings: SupplySettings,
  quantity: number,
  now: ClockReading,
): Promise<SupplyForecast> {
  const to = addDays(now.date, STORED_DAYS_AHEAD);
  const pendingDoses = (await readMedicationDoseEvents(db, id, { from: now.date, to }))
    .filter(event => event.status === 'pending' && !event.hidden)
    .map(({ amount, unit, scheduledAt }) => ({ amount, unit, date: getDatePart(scheduledAt) }));
  const projectFrom = addDays(to, 1);
  return forecastSupply({ quantity, settings, pendingDoses, revisions, projectFrom });
}

/** Null when `medication` does not track its supply, or its first count has not been synced yet. */
export async function readSupplyStatus(
  db: SqlExecutor,
  medication: Medication,
  now: ClockReading,
): Promise<SupplyStatus | null> {
  const settings = medication.supply;
  if (!settings) {
    return null;
  }
  const entries = await readSupplyCounts(db, medication.id);
  const countIndex = entries.map(entry => entry.kind).lastIndexOf('count');
  const count = entries[countIndex];
  if (!count) {
    return null;
  }
  const refills = entries.slice(countIndex + 1).filter(refill => refill.quantity > 0);
  const latestEntry = refills[refills.length - 1] ?? count;
  const tracked = { settings, entryId: latestEntry.id };

  const usedQuantity = sumSupplyUse(await sumDosesTakenAfter(db, count), settings);
  const doseUse = getSupplyUse(getDefaultAmount(medication, now), settings);
  const hasOtherUnit = [count, ...refills].some(entry => entry.unit !== settings.unit);
  if (usedQuantity === null || doseUse === null || hasOtherUnit) {
    return { ...tracked, kind: 'unitChanged' };
  }

  const addedQuantity = refills.reduce((total, refill) => total + refill.quantity, count.quantity);
  const balance = roundAmount(addedQuantity - usedQuantity);
  const remaining = Math.max(0, balance);
  const forecast = await readForecast(db, medication, settings, remaining, now);
  const daysLeft = forecast.kind === 'runsOut' ? countDaysBetween(now.date, forecast.date) : null;
  const isAsNeeded = medication.schedule.rule.type === 'asNeeded';
  return {
    ...tracked,
    kind: 'known',
    count,
    refills,
    usedQuantity,
    balance,
    remaining,
    forecast,
    daysLeft,
    isLow:
      daysLeft === null
        ? isAsNeeded && remaining < roundAmount(doseUse)
        : daysLeft <= settings.warningDays,
    fillFraction: remaining === 0 ? 0 : remaining / Math.max(remaining, latestEntry.quantity),
  };
}

/** The active medications that track their supply, each with its status. */
export async function readActiveSupplies(
  db: SqlExecutor,
  medications: readonly Medication[],
  now: ClockReading,
): Promise<{ medication: Medication; status: SupplyStatus }[]> {
  const supplies = [];
  for (const medication of medications.filter(({ active }) => active)) {
    const status = await readSupplyStatus(db, medication, now);
    supplies.push(...(status ? [{ medication, status }] : []));
  }
  return supplies;
}
