import { v4 as createUuid } from 'uuid';

import backupVersion1 from '../../../dev/fixtures/backup-v1.json';
import { getSeedMedicationId } from '../../../dev/scenarios/seedMedication';
import {
  exportBackupText,
  readBackupText,
  restoreBackupText,
} from '../../../dev/testing/backupFiles';
import { createTestApp, type TestApp } from '../../../dev/testing/createTestApp';
import { readSettings } from '../../shared/database/settingsRepository';
import { readClock } from '../../shared/datetime/clockReading';
import { getDoseEventId } from '../doses/doseEvent';
import { takeDose, undoDoses } from '../doses/doseThunks';
import { readExtraDoses } from '../doses/extraDoseRepository';
import { readMedications } from '../medications/medicationRepository';
import { deleteMedication } from '../medications/medicationThunks';
import { countRecords } from '../records/readAllRecords';
import { generateRevisionSlots } from '../schedules/revisionTimeline';
import { readActiveSupplies } from '../supply/readSupplyStatus';
import { saveSupplyEntry } from '../supply/supplyThunks';
import { restoreBackup } from './restoreBackup';

const BACKUP_TEXT = JSON.stringify(backupVersion1);
const METFORMIN_ID = getSeedMedicationId('Metformin');
const HISTORY_RANGE = { from: '2027-01-01', to: '2027-06-17' };

async function readState({ services: { database, clock }, readEvents }: TestApp) {
  const medications = await readMedications(database);
  const supplies = await readActiveSupplies(database, medications, readClock(clock));
  return {
    medications: medications.map(({ storedAt: _storedAt, ...medication }) => medication),
    events: await readEvents(HISTORY_RANGE.from, HISTORY_RANGE.to),
    extraDoses: await readExtraDoses(database, HISTORY_RANGE),
    supplies: supplies.map(({ status }) => status),
    slots: medications.map(({ revisions }) =>
      generateRevisionSlots(revisions, { from: '2027-06-10', to: '2027-08-09' }),
    ),
  };
}

/** Events at one time are ordered by medication id, so they are sorted here by their content. */
async function readStateWithoutIds(app: TestApp) {
  const omitIds = (key: string, value: unknown) => (/^id$|Id$/.test(key) ? undefined : value);
  return Object.values(await readState(app)).map(items =>
    items.map(item => JSON.stringify(item, omitIds)).sort(),
  );
}

async function createRestoredApp() {
  const app = await createTestApp();
  await restoreBackupText(app, BACKUP_TEXT);
  return app;
}

async function deleteMetformin(app: TestApp) {
  const medications = await readMedications(app.services.database);
  const id = medications.find(({ name }) => name === 'Metformin')?.id ?? '';
  await app.run(deleteMedication(id));
  return id;
}

it('reproduces the history, the supply and 60 days of slots on an empty install', async () => {
  const source = await createTestApp({ scenario: 'supply-and-plans' });
  const target = await createTestApp();
  await restoreBackupText(target, await exportBackupText(source.services));
  const state = await readState(target);
  expect(state.medications).toHaveLength(4);
  expect(state).toEqual(await readState(source));
});

it('round-trips several pages of records', async () => {
  const source = await createTestApp({ scenario: 'typical' });
  const storedCount = await restoreBackupText(
    await createTestApp(),
    await exportBackupText(source.services),
  );
  expect(storedCount).toBeGreaterThan(500);
  expect(storedCount).toBe(await countRecords(source.services.database));
});

it('restores format version 1', async () => {
  const state = await readState(await createRestoredApp());
  expect(
    state.medications
      .map(({ name, active, schedule }) => [name, active, schedule.rule.type])
      .sort(),
  ).toEqual([
    ['Amoxicillin', false, 'daily'],
    ['Drospirenone', true, 'cycle'],
    ['Metformin', true, 'daily'],
    ['Prednisolone', true, 'phased'],
  ]);
  expect(state.events.filter(({ status }) => status === 'taken')).toHaveLength(16);
  expect(state.supplies).toMatchObject([{ remaining: 48.5 }]);
});

it('carries no entitlement and no setting', async () => {
  const source = await createTestApp({ scenario: 'supply-and-plans' });
  const text = await exportBackupText(source.services);
  const target = await createTestApp();
  await restoreBackupText(target, text);
  expect(Object.keys(JSON.parse(text))).toEqual(['format', 'version', 'createdAt', 'records']);
  expect(await readSettings(target.services.database)).toMatchObject({ plus: false });
});

it('queues every stored record for sync', async () => {
  const { database } = (await createRestoredApp()).services;
  expect(await database.query('SELECT id FROM sync_queue')).toHaveLength(
    backupVersion1.records.length,
  );
});

it('writes nothing the second time', async () => {
  const app = await createRestoredApp();
  app.services.database.resetCounters();
  expect(await restoreBackupText(app, BACKUP_TEXT)).toBe(0);
  expect(app.services.database.getCounters().writtenRowCount).toBe(0);
});

it('keeps a change that is newer than the backup', async () => {
  const app = await createRestoredApp();
  const id = getDoseEventId({ medicationId: METFORMIN_ID, scheduledAt: '2027-06-09T08:00' });
  await app.run(undoDoses([id]));
  await restoreBackupText(app, BACKUP_TEXT);
  expect(await app.readEvents('2027-06-09')).toContainEqual(
    expect.objectContaining({ id, status: 'missed' }),
  );
});

it('changes nothing when the commit fails', async () => {
  const app = await createTestApp();
  app.services.database.failNext('commit');
  await expect(restoreBackupText(app, BACKUP_TEXT)).rejects.toThrow();
  expect(await countRecords(app.services.database)).toBe(0);
});

it('changes nothing when it is cancelled after the first slice', async () => {
  const app = await createTestApp();
  const { records } = await readBackupText(app.services, BACKUP_TEXT);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(app.run(restoreBackup(records, options))).rejects.toThrow('aborted');
  expect(await countRecords(app.services.database)).toBe(0);
});

it.each(['finishes', 'is cancelled'])(
  'logs a dose that was taken during a restore that %s',
  async outcome => {
    const app = await createTestApp();
    await app.addMedication({ name: 'Ramipril' });
    const [{ id: eventId }] = await app.readEvents();
    const { records } = await readBackupText(app.services, BACKUP_TEXT);
    const controller = new AbortController();
    function onProgress() {
      app.store.dispatch(takeDose(eventId));
      if (outcome === 'is cancelled') {
        controller.abort();
      }
    }
    await Promise.allSettled([
      app.store.dispatch(restoreBackup(records, { signal: controller.signal, onProgress })),
    ]);
    expect(await app.readEvents()).toContainEqual(
      expect.objectContaining({ id: eventId, status: 'taken' }),
    );
  },
);

it('merges the doses and refills of two devices into one remainder', async () => {
  const [first, second] = [await createRestoredApp(), await createRestoredApp()];
  const eventId = getDoseEventId({ medicationId: METFORMIN_ID, scheduledAt: '2027-06-10T08:00' });
  for (const app of [first, second]) {
    await app.run(takeDose(eventId));
  }
  await second.run(
    saveSupplyEntry({
      id: createUuid(),
      medicationId: METFORMIN_ID,
      kind: 'refill',
      quantity: 10,
      unit: 'tablet',
    }),
  );
  await restoreBackupText(first, await exportBackupText(second.services));
  expect((await readState(first)).supplies).toMatchObject([{ remaining: 56.5 }]);
});

describe('a deleted medication', () => {
  it('comes back with all its records under a new id, after each deletion', async () => {
    const app = await createRestoredApp();
    const expectedState = await readStateWithoutIds(app);
    const deletedIds = new Set<string>();
    for (let round = 0; round < 3; round++) {
      deletedIds.add(await deleteMetformin(app));
      await restoreBackupText(app, BACKUP_TEXT);
      expect(await readStateWithoutIds(app)).toEqual(expectedState);
    }
    const { events } = await readState(app);
    expect(deletedIds.size).toBe(3);
    expect(events.map(event => event.id)).toEqual(events.map(getDoseEventId));
  });

  it('comes back once', async () => {
    const app = await createRestoredApp();
    await deleteMetformin(app);
    await restoreBackupText(app, BACKUP_TEXT);
    expect(await restoreBackupText(app, BACKUP_TEXT)).toBe(0);
  });

  it('is not duplicated by backups from before and after an earlier deletion', async () => {
    const app = await createRestoredApp();
    await deleteMetformin(app);
    await restoreBackupText(app, BACKUP_TEXT);
    const laterText = await exportBackupText(app.services);
    await deleteMetformin(app);
    await restoreBackupText(app, laterText);
    expect(await restoreBackupText(app, BACKUP_TEXT)).toBe(0);
  });
});
