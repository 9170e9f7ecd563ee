import fc from 'fast-check';

import { seedPlus } from '../../../dev/scenarios/seedMedication';
import {
  PROPERTY_OPTIONS,
  ruleArbitrary,
  timeZoneArbitrary,
} from '../../../dev/testing/arbitraries';
import { createTestApp, launchTestApp } from '../../../dev/testing/createTestApp';
import { buildMedicationInput } from '../../../dev/testing/medicationInputs';
import { readClock } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import { readMedications } from '../medications/medicationRepository';
import { archiveMedication, unarchiveMedication } from '../medications/medicationThunks';
import { updateMedication } from '../medications/saveMedication';
import { takeDose, undoDoses } from './doseThunks';
import { projectDoses } from './projectDoses';

const getStatuses = events => events.map(event => event.status);

test('rows exist through today + 7', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  const events = await app.readEvents('2027-06-10', '2027-12-31');
  expect(events.pop().scheduledAt).toBe('2027-06-17T20:00');
});

test('every day on which the app never ran gets its missed doses', async () => {
  const { runtime, services } = await createTestApp({ scenario: 'two-doses' });
  runtime.stop();
  services.clock.setLocalTime('2027-10-08T07:00');
  const app = await launchTestApp(services);
  expect(getStatuses(await app.readEvents('2027-06-10', '2027-10-07'))).toEqual(
    Array(240).fill('missed'),
  );
});

test('a missed dose is pending again when the zone moves back', async () => {
  const app = await createTestApp({ scenario: 'two-doses', now: '2027-06-10T12:00' });
  await app.setTimeZone('America/New_York');
  expect(getStatuses(await app.readEvents())).toEqual(['pending', 'pending']);
});

test('a taken dose stays taken after travel', async () => {
  const app = await createTestApp({ scenario: 'two-doses', now: '2027-06-10T08:00' });
  await app.run(takeDose((await app.readEvents())[0].id));
  await app.setTimeZone('America/New_York');
  expect(getStatuses(await app.readEvents())).toEqual(['taken', 'pending']);
});

test('a clock that was wrong by a month leaves no doses behind', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  await app.setLocalTime('2027-07-10T07:00');
  await app.setLocalTime('2027-06-10T07:00');
  expect(getStatuses(await app.readEvents('2027-06-10', '2027-12-31'))).toEqual(
    Array(16).fill('pending'),
  );
});

test('marking a dose missed queues nothing for sync', async () => {
  const app = await createTestApp({ scenario: 'two-doses' });
  await app.setLocalTime('2027-06-12T12:00');
  expect(
    await app.services.database.query("SELECT id FROM sync_queue WHERE type = 'doseEvent'"),
  ).toEqual([]);
});

test('undoing a dose whose slot has moved shows only the new slot', async () => {
  const app = await createTestApp();
  const id = await app.addMedication();
  const [event] = await app.readEvents();
  await app.run(takeDose(event.id));
  await app.run(updateMedication(id, buildMedicationInput({ rule: { times: ['09:00'] } })));
  await app.run(undoDoses([event.id]));
  expect(await app.readEvents()).toMatchObject([{ scheduledAt: '2027-06-10T09:00' }]);
});

test('after any edits, archiving, logs, travel and clock changes, the stored doses equal a projection', async () => {
  const stepArbitrary = fc.oneof(
    fc.record({ rule: ruleArbitrary }),
    fc.record({ minuteCount: fc.integer({ min: -3000, max: 20_000 }) }),
    fc.record({ zone: timeZoneArbitrary }),
    fc.record({ toggledIndex: fc.nat(20) }),
    fc.record({ thunk: fc.constantFrom(archiveMedication, unarchiveMedication) }),
  );
  const describeDoses = doses =>
    doses.map(dose => `${dose.scheduledAt} ${dose.amount} ${dose.placebo}`);

  await fc.assert(
    fc.asyncProperty(
      ruleArbitrary,
      fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }),
      async (rule, steps) => {
        const app = await createTestApp({ scenario: seedPlus });
        const { clock, database } = app.services;
        const id = await app.addMedication({ rule });
        const getRange = () => ({ from: '2027-05-01', to: addDays(readClock(clock).date, 7) });

        for (const step of steps) {
          if (step.rule) {
            await app.run(updateMedication(id, buildMedicationInput({ rule: step.rule })));
          } else if (step.thunk) {
            await app.run(step.thunk(id));
          } else if (step.zone) {
            clock.setTimeZone(step.zone);
          } else if (step.toggledIndex === undefined) {
            clock.advanceMinutes(step.minuteCount);
          } else {
            const event = (await app.readEvents(readClock(clock).date, getRange().to))[
              step.toggledIndex % 3
            ];
            if (event) {
              await app.run(event.status === 'taken' ? undoDoses([event.id]) : takeDose(event.id));
            }
          }
          await app.runtime.waitUntilIdle();
        }

        const range = getRange();
        const events = await app.readEvents(range.from, range.to);
        expect(describeDoses(events)).toEqual(
          describeDoses(projectDoses(await readMedications(database), range, events)),
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
