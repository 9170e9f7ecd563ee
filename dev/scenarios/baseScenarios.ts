import type { Slot } from '../../src/features/schedules/generateSlots';
import { writeSettings } from '../../src/shared/database/settingsRepository';
import { readClock } from '../../src/shared/datetime/clockReading';
import { getWeekday } from '../../src/shared/datetime/localDate';
import { createOutcomeGenerator, HEAVY_DATA_SET, seedDataSet } from './seedDataSet';
import { type DoseOutcome, type Scenario, seedMedication, seedPlus } from './seedMedication';

/** Four active medications and an archived one. Today's 07:00 and 08:00 are taken once past. */
export const seedTypical: Scenario = async services => {
  const today = readClock(services.clock).date;
  const createOutcomes = (seed: number, todayOutcomes: Record<string, DoseOutcome> = {}) => {
    const getPastOutcome = createOutcomeGenerator(seed);
    return (slot: Slot) =>
      slot.date < today ? getPastOutcome() : todayOutcomes[slot.time] ?? null;
  };
  await seedPlus(services);
  await seedMedication(services, {
    name: 'Levothyroxine',
    notes: 'Before breakfast',
    rule: { amount: 75, unit: 'mcg', times: ['07:00'] },
    createdDaysAgo: 364,
    getOutcome: createOutcomes(11, { '07:00': 4 }),
  });
  await seedMedication(services, {
    name: 'Metformin',
    notes: 'With food',
    rule: { times: ['08:00', '20:00'] },
    repeatMinutes: 10,
    repeatMax: 3,
    createdDaysAgo: 200,
    getOutcome: createOutcomes(12, { '08:00': 12 }),
  });
  const weekday = getWeekday(today);
  await seedMedication(services, {
    name: 'Vitamin D',
    rule: {
      type: 'weekdays',
      weekdays: [weekday, (weekday + 4) % 7].sort(),
      amount: 1,
      unit: 'capsule',
      times: ['13:00'],
    },
    createdDaysAgo: 120,
    getOutcome: createOutcomes(13),
  });
  await seedMedication(services, {
    name: 'Prednisolone',
    notes: 'With breakfast',
    rule: {
      type: 'phased',
      phases: [20, 10, 5].map(amount => ({ lengthDays: 7, amount })),
      amount: 20,
      times: ['09:00'],
    },
    createdDaysAgo: 8,
    getOutcome: createOutcomes(14),
  });
  await seedMedication(services, {
    name: 'Amoxicillin',
    rule: { times: ['08:00', '14:00', '22:00'] },
    createdDaysAgo: 60,
    archivedDaysAgo: 53,
    getOutcome: createOutcomes(15),
  });
};

const seedTwoDoses: Scenario = async services => {
  await seedMedication(services, { rule: { times: ['08:00', '20:00'] } });
};

export const baseScenarios = {
  empty: async () => {},
  'two-doses': seedTwoDoses,
  async 'free-limit'(services) {
    await seedTwoDoses(services);
    await seedMedication(services, { name: 'Ramipril', rule: { amount: 5, times: ['09:00'] } });
  },
  typical: seedTypical,
  async lapsed(services) {
    await seedTypical(services);
    services.billing.setPlus(false);
    await writeSettings(services.database, { plus: false, lapsedAt: services.clock.getNow() });
  },
  /** The longest name, notes and custom unit, and the most reminder times. */
  async 'long-text'(services) {
    await seedPlus(services);
    await seedMedication(services, {
      name: 'Carbidopa, levodopa and entacapone extended-release film-coated tablets (orange)',
      notes: 'Swallow whole with a full glass of water. '.repeat(11).trim(),
      rule: {
        amount: 1250.125,
        unit: 'heaped measuring spoons',
        times: Array.from({ length: 12 }, (_, index) => `${String(index * 2).padStart(2, '0')}:30`),
      },
      createdDaysAgo: 20,
      getOutcome: createOutcomeGenerator(16),
    });
    await seedMedication(services, { name: 'Hydrochlorothiazide', createdDaysAgo: 3 });
  },
  heavy: services => seedDataSet(services, HEAVY_DATA_SET),
} satisfies Record<string, Scenario>;
