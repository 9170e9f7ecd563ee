import { v4 as createUuid } from 'uuid';

import type { SupplySettings } from '../../src/features/medications/medicationSchema';
import {
  type SupplyCount,
  upsertSupplyCounts,
} from '../../src/features/supply/supplyCountRepository';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addDays } from '../../src/shared/datetime/localDate';
import { joinDateTime } from '../../src/shared/datetime/localDateTime';
import { resolveDateTime } from '../../src/shared/datetime/resolveInstant';
import type { FakeServices } from '../fakes/createFakeServices';
import { type MedicationSeed, type Scenario, seedMedication, seedPlus } from './seedMedication';

export const TABLET_SUPPLY: SupplySettings = {
  unit: 'tablet',
  quantityPerDose: 1,
  doseAmount: 500,
  doseUnit: 'mg',
  warningDays: 7,
};

const WEEK_AWAY_MEDICATIONS: [name: string, amount: number, times: string[], quantity: number][] = [
  ['Metformin', 500, ['08:00', '20:00'], 36],
  ['Ramipril', 5, ['08:00'], 18],
  ['Amlodipine', 10, ['08:00'], 19],
  ['Apixaban', 5, ['08:00', '20:00'], 112],
  ['Bisoprolol', 2.5, ['08:00'], 56],
  ['Omeprazole', 20, ['07:30'], 56],
  ['Furosemide', 40, ['08:00', '13:00'], 84],
  ['Atorvastatin', 20, ['20:00'], 28],
];

type EntrySeed = [kind: SupplyCount['kind'], quantity: number, daysAgo: number];

/** Metformin twice a day unless `seed` differs. Every dose is taken; entries are made at 06:30. */
async function seedSupply(services: FakeServices, entries: EntrySeed[], seed: MedicationSeed = {}) {
  const now = readClock(services.clock);
  const { supply = TABLET_SUPPLY } = seed;
  const medicationId = await seedMedication(services, {
    rule: { times: ['08:00', '20:00'] },
    createdDaysAgo: 40,
    getOutcome: () => 5,
    ...seed,
    supply,
  });
  await upsertSupplyCounts(
    services.database,
    entries.map(([kind, quantity, daysAgo]) => {
      const countedAt = joinDateTime(addDays(now.date, -daysAgo), '06:30');
      const createdAt = resolveDateTime(countedAt, now.timeZone);
      const entry = { id: createUuid(), medicationId, kind, quantity, unit: supply.unit };
      return { ...entry, countedAt, createdAt, updatedAt: createdAt };
    }),
  );
}

export const supplyScenarios = {
  supply: services =>
    seedSupply(services, [
      ['count', 28, 24],
      ['refill', 56, 12],
    ]),
  'supply-low': services => seedSupply(services, [['count', 56, 24]]),
  'supply-overdrawn': services => seedSupply(services, [['count', 45, 24]]),
  'supply-unit-changed': services =>
    seedSupply(services, [['count', 56, 2]], { rule: { amount: 5, unit: 'mL' } }),
  'supply-as-needed': services =>
    seedSupply(services, [['count', 24, 3]], { rule: { type: 'asNeeded', times: [] } }),
  async 'supply-long-text'(services) {
    const unit = 'heaped measuring spoons';
    await seedSupply(services, [['count', 12500.125, 3]], {
      name: 'Carbidopa, levodopa and entacapone extended-release film-coated tablets (orange)',
      supply: { ...TABLET_SUPPLY, unit },
    });
  },
  /** Eight medications, three of them low, with nothing logged for the last seven days. */
  async 'supply-week-away'(services) {
    const lastOpenedOn = addDays(readClock(services.clock).date, -8);
    await seedPlus(services);
    for (const [name, amount, times, quantity] of WEEK_AWAY_MEDICATIONS) {
      await seedSupply(services, [['count', quantity, 20]], {
        name,
        rule: { amount, times },
        supply: { ...TABLET_SUPPLY, doseAmount: amount },
        getOutcome: slot => (slot.date <= lastOpenedOn ? 5 : null),
      });
    }
  },
  /** Restoring dev/fixtures/backup-v1.json adds a second Metformin. */
  async 'same-name-as-backup'(services) {
    await seedMedication(services, { id: createUuid() });
  },
  /** Every kind of plan that a backup has to carry. */
  async 'supply-and-plans'(services) {
    await seedPlus(services);
    await seedSupply(
      services,
      [
        ['count', 30, 3],
        ['refill', 28, 1],
      ],
      {
        createdDaysAgo: 4,
        rule: { times: ['08:00', '20:00'], timeAmounts: { '08:00': 1000, '20:00': 500 } },
      },
    );
    await seedMedication(services, {
      name: 'Drospirenone',
      privateWording: true,
      rule: {
        type: 'cycle',
        cycle: { activeDays: 3, pauseDays: 2, pauseKind: 'placebo' },
        amount: 1,
        unit: 'tablet',
      },
      createdDaysAgo: 5,
      getOutcome: () => 0,
    });
    await seedMedication(services, {
      name: 'Prednisolone',
      notes: 'With breakfast, "no" café\nfirst',
      rule: {
        type: 'phased',
        phases: [20, 10, 5].map(amount => ({ lengthDays: 3, amount })),
        amount: 20,
      },
      createdDaysAgo: 4,
      getOutcome: slot => (slot.amount === 20 ? 10 : null),
    });
    await seedMedication(services, {
      name: 'Amoxicillin',
      createdDaysAgo: 60,
      archivedDaysAgo: 57,
      getOutcome: () => 'skipped',
    });
  },
} satisfies Record<string, Scenario>;
