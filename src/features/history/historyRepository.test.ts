import { seedMedication } from '../../../dev/scenarios/seedMedication';
import { createTestApp } from '../../../dev/testing/createTestApp';
import type { SqlExecutor } from '../../shared/services/Database';
import { skipMissedDoses, undoSkipMissedDoses } from '../doses/doseThunks';
import { getTrailingRange, MISSED_REVIEW_DAYS } from './historyRanges';
import {
  countDosesByDate,
  countDosesByMedication,
  countMissedDoses,
  readMissedDoses,
  readRecentDoseEvents,
  readRecentExtraDoses,
} from './historyRepository';

const RANGE = getTrailingRange('2027-06-10', MISSED_REVIEW_DAYS);
const TIME_SEARCH = 'dose_events_by_time (scheduled_at>? AND scheduled_at<?)';

describe('query plans', () => {
  test.each<[string, (db: SqlExecutor) => Promise<unknown>, string]>([
    ['countDosesByDate', db => countDosesByDate(db, RANGE), TIME_SEARCH],
    ['countDosesByMedication', db => countDosesByMedication(db, RANGE), TIME_SEARCH],
    ['countMissedDoses', db => countMissedDoses(db, RANGE), TIME_SEARCH],
    ['readMissedDoses', db => readMissedDoses(db, RANGE), TIME_SEARCH],
    [
      'countDosesByDate with medicationId',
      db => countDosesByDate(db, RANGE, 'id'),
      'dose_events_by_medication (medication_id=? AND scheduled_at>? AND scheduled_at<?)',
    ],
    [
      'readRecentDoseEvents',
      db => readRecentDoseEvents(db, 'id', '2027-06-10T07:00', 7),
      'dose_events_by_medication (medication_id=?)',
    ],
    [
      'readRecentExtraDoses',
      db => readRecentExtraDoses(db, 'id', 7),
      'extra_doses_by_medication (medication_id=?)',
    ],
  ])('%s searches an index without sorting the whole result', async (_name, read, expected) => {
    const { database } = (await createTestApp()).services;
    let plan = '';
    await read({
      execute: database.execute,
      async query(sql, params) {
        const steps = await database.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
        plan = steps.map(step => step.detail).join('\n');
        return [];
      },
    });
    expect(plan).toContain(expected);
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE FOR ORDER BY/);
  });
});

test('skipping and restoring thousands of missed doses covers exactly the last 30 days', async () => {
  const times = Array.from({ length: 12 }, (_, index) => `${10 + index}:00`);
  const app = await createTestApp({
    now: '2027-06-10T23:30',
    async scenario(services) {
      for (const name of 'ABCDEFGH') {
        await seedMedication(services, { name, rule: { times }, createdDaysAgo: 30 });
      }
    },
  });
  const { database } = app.services;
  const wholeYear = { from: '2027-01-01', to: '2027-12-31' };
  const eventIds = (await readMissedDoses(database, RANGE)).map(({ id }) => id);
  expect(eventIds).toHaveLength(8 * 12 * 30);

  const skippedIds = await app.run(skipMissedDoses(eventIds));
  expect(await countMissedDoses(database, wholeYear)).toBe(8 * 12);

  await app.run(undoSkipMissedDoses(skippedIds));
  expect(await countMissedDoses(database, RANGE)).toBe(eventIds.length);
}, 30_000);
