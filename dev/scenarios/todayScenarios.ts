import { upsertExtraDoses } from '../../src/features/doses/extraDoseRepository';
import { getSlotDateTime } from '../../src/features/schedules/revisionTimeline';
import type { CycleSpec } from '../../src/features/schedules/scheduleSchema';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addMinutes } from '../../src/shared/datetime/localDateTime';
import { getSeedMedicationId, type Scenario, seedMedication, seedPlus } from './seedMedication';

const buildCycleRule = (pauseKind: CycleSpec['pauseKind']) => ({
  type: 'cycle' as const,
  cycle: { activeDays: 21, pauseDays: 7, pauseKind },
  amount: 1,
  unit: 'tablet',
  times: ['21:00'],
});

/** A daily medication and two as-needed ones, of which one was taken three hours ago. */
const seedAsNeeded: Scenario = async services => {
  const now = readClock(services.clock);
  await seedPlus(services);
  await seedMedication(services, {
    name: 'Ramipril',
    rule: { amount: 5, times: ['08:00'] },
    createdDaysAgo: 10,
    getOutcome: () => 6,
  });
  const asNeeded = { type: 'asNeeded' as const, times: [] };
  const medicationId = await seedMedication(services, {
    name: 'Ibuprofen',
    notes: 'With food',
    rule: { ...asNeeded, amount: 400 },
    createdDaysAgo: 9,
  });
  await seedMedication(services, {
    name: 'Salbutamol',
    rule: { ...asNeeded, amount: 2, unit: 'puff' },
    createdDaysAgo: 8,
  });
  await upsertExtraDoses(services.database, [
    {
      id: getSeedMedicationId('Ibuprofen dose'),
      medicationId,
      takenAt: addMinutes(now.dateTime, -180),
      amount: 400,
      unit: 'mg',
      updatedAt: now.instant,
      deleted: false,
    },
  ]);
};

/** Three medications at 08:00 and one at 08:30, with every earlier day's dose taken. */
const seedDueTogether: Scenario = async services => {
  const today = readClock(services.clock).date;
  const seeds = [
    { name: 'Metformin', rule: { times: ['08:00', '22:00'] } },
    { name: 'Ramipril', rule: { amount: 5 } },
    { name: 'Aspirin', rule: { amount: 75 } },
    { name: 'Vitamin D', rule: { amount: 1, unit: 'capsule', times: ['08:30'] } },
  ];
  await seedPlus(services);
  for (const [index, seed] of seeds.entries()) {
    await seedMedication(services, {
      ...seed,
      createdDaysAgo: 10 - index,
      getOutcome: slot => (slot.date < today ? 3 : null),
    });
  }
};

/** A stage that starts today, a placebo day and a course on its last day. */
const seedPlanChanges: Scenario = async services => {
  const today = readClock(services.clock).date;
  const getOutcome = ({ date }: { date: string }) => (date < today ? 2 : null);
  await seedPlus(services);
  await seedMedication(services, {
    name: 'Prednisolone',
    rule: { type: 'phased', phases: [20, 10, 5].map(amount => ({ lengthDays: 7, amount })) },
    createdDaysAgo: 7,
    getOutcome,
  });
  await seedMedication(services, {
    name: 'Drospirenone',
    rule: buildCycleRule('placebo'),
    createdDaysAgo: 22,
    getOutcome,
  });
  await seedMedication(services, {
    name: 'Amoxicillin',
    rule: { endDate: today, times: ['14:00'] },
    createdDaysAgo: 6,
    getOutcome,
  });
};

export const todayScenarios = {
  'as-needed': seedAsNeeded,
  'due-together': seedDueTogether,
  'plan-changes': seedPlanChanges,
  /** Every third day, with the last dose missed yesterday. */
  async 'nothing-due'(services) {
    await seedMedication(services, {
      name: 'Vitamin B12',
      rule: { type: 'interval', intervalDays: 3, amount: 1000, unit: 'mcg' },
      createdDaysAgo: 1,
    });
  },
  /** The fourth day of a 21/7 cycle's break. */
  async 'cycle-break'(services) {
    await seedPlus(services);
    await seedMedication(services, {
      name: 'Drospirenone',
      rule: buildCycleRule('pause'),
      createdDaysAgo: 24,
      getOutcome: () => 2,
    });
  },
  /** Doses at 23:30 and 00:15, with every earlier one taken. */
  async 'night-shift'(services) {
    const { dateTime } = readClock(services.clock);
    const seeds = [
      { name: 'Sertraline', rule: { amount: 50, times: ['23:30'] } },
      { name: 'Levetiracetam', rule: { times: ['00:15', '12:15'] } },
    ];
    for (const seed of seeds) {
      await seedMedication(services, {
        ...seed,
        createdDaysAgo: 5,
        getOutcome: slot => (getSlotDateTime(slot) < dateTime ? 0 : null),
      });
    }
  },
  /** Added just now, after its 08:00 dose when the clock is later than that. */
  async 'just-added'(services) {
    await seedMedication(services, { rule: { times: ['08:00', '20:00'] } });
    await services.database.execute('UPDATE schedules SET created_at = ?', [
      services.clock.getNow(),
    ]);
  },
} satisfies Record<string, Scenario>;
