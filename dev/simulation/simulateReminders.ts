import fc from 'fast-check';

import { isConfirmed } from '../../src/features/doses/doseEvent';
import { confirmDoses, undoDoses } from '../../src/features/doses/doseThunks';
import { readMedications } from '../../src/features/medications/medicationRepository';
import {
  archiveMedication,
  deleteMedication,
  unarchiveMedication,
} from '../../src/features/medications/medicationThunks';
import { updateMedication } from '../../src/features/medications/saveMedication';
import { REPEAT_MINUTE_OPTIONS } from '../../src/features/schedules/scheduleSchema';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addDays } from '../../src/shared/datetime/localDate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/shared/datetime/localDateTime';
import { createRandom } from '../scenarios/createRandom';
import { seedPlus } from '../scenarios/seedMedication';
import { ruleArbitrary, timeZoneArbitrary } from '../testing/arbitraries';
import { buildMedicationInput } from '../testing/medicationInputs';
import {
  advanceThroughTriggers,
  createReminderTestApp,
  restartApp,
} from '../testing/reminderTestApp';
import { createReminderAuditor } from './createReminderAuditor';

const MAX_MEDICATION_COUNT = 4;

type SimulationOptions = { seed: number; platform: 'ios' | 'android'; dayCount: number };

/** Runs the real app on fakes for `dayCount` days of seeded random use, and audits its reminders. */
export async function simulateReminders({ seed, platform, dayCount }: SimulationOptions) {
  let app = await createReminderTestApp({ platform, scenario: seedPlus });
  const { services } = app;
  const { clock, notifier, database } = services;
  const auditor = createReminderAuditor(services);
  const scheduleTypes = new Set<string>();

  const getRandom = createRandom(seed);
  const getInteger = (count: number) => Math.floor(getRandom() * count);
  const happens = (probability: number) => getRandom() < probability;
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(items.length)];
  const sampleValue = <Value>(arbitrary: fc.Arbitrary<Value>) =>
    fc.sample(arbitrary, { seed: getInteger(2 ** 30), numRuns: 1, unbiased: true })[0] as Value;

  function createInput() {
    const startDate = addDays(readClock(clock).date, getInteger(10) - 6);
    const rule = { ...sampleValue(ruleArbitrary), startDate };
    scheduleTypes.add(rule.type);
    return buildMedicationInput({
      rule,
      privateWording: happens(0.2),
      repeatMinutes: happens(0.5) ? pickItem(REPEAT_MINUTE_OPTIONS) : null,
      repeatMax: 1 + getInteger(6),
    });
  }

  async function changeMedications() {
    const medications = await readMedications(database);
    const medication = pickItem(medications);
    if (!medication || (medications.length < MAX_MEDICATION_COUNT && happens(0.5))) {
      await app.addMedication(createInput());
    } else if (!medication.active) {
      await app.run(unarchiveMedication(medication.id));
    } else if (happens(0.6)) {
      const startsOn = addDays(readClock(clock).date, getInteger(3));
      await app.run(updateMedication(medication.id, createInput(), startsOn));
    } else {
      await app.run((happens(0.5) ? archiveMedication : deleteMedication)(medication.id));
    }
  }

  async function logDoses() {
    const notification = pickItem(notifier.listDisplayed());
    const action =
      notification && pickItem(notifier.getLabels()?.actions[notification.category] ?? []);
    if (notification && action && happens(0.6)) {
      await notifier.pressAction(notification.id, action.id);
      await app.waitUntilIdle();
      return;
    }
    const event = pickItem(await app.readEvents());
    if (event && isConfirmed(event)) {
      await app.run(undoDoses([event.id]));
      auditor.recordUndo(event.id);
    } else if (event) {
      await app.run(confirmDoses([event.id], 'taken'));
    }
  }

  async function stayAway() {
    const isLong = happens(0.03);
    const isShort = !isLong && happens(0.35);
    const isForceStopped = platform === 'android' && !isLong && happens(0.08);
    const isStopped = isLong || isForceStopped || happens(platform === 'android' ? 0.7 : 0.1);
    const maxMs = (isLong ? 40 * 24 : isForceStopped ? 20 : isShort ? 1 : 48) * MS_PER_HOUR;
    const endAt = clock.getNow() + MS_PER_MINUTE + getInteger(maxMs);

    async function passTime() {
      if (isForceStopped) {
        notifier.wipeAlarms();
      }
      await advanceThroughTriggers(services, endAt, app.waitUntilIdle);
    }
    await auditor.auditChange(endAt, async () => {
      if (isStopped) {
        app = await restartApp(app, passTime);
      } else {
        await app.leaveAndReturn(passTime);
      }
    });
  }

  const endAt = clock.getNow() + dayCount * 24 * MS_PER_HOUR;
  for (let count = 0; count < 3; count++) {
    await app.addMedication(createInput());
  }
  while (clock.getNow() < endAt) {
    await stayAway();
    if (happens(0.2)) {
      await auditor.auditChange(clock.getNow(), () =>
        app.leaveAndReturn(() => clock.setTimeZone(sampleValue(timeZoneArbitrary))),
      );
    }
    auditor.auditDueDoses();
    if (happens(0.7)) {
      await logDoses();
    }
    if (happens(0.25)) {
      await changeMedications();
    }
    notifier.clearCalls();
  }
  app.runtime.stop();

  const { violations, counts } = auditor;
  return { violations, counts, scheduleTypes, errors: services.logger.getErrors() };
}
