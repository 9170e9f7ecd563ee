import { v4 as createUuid } from 'uuid';

import { upsertExtraDoses } from '../../src/features/doses/extraDoseRepository';
import { appendRevision } from '../../src/features/medications/appendRevision';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addDays } from '../../src/shared/datetime/localDate';
import { getStartOfDay, joinDateTime } from '../../src/shared/datetime/localDateTime';
import { buildRule } from '../testing/medicationInputs';
import { createOutcomeGenerator } from './seedDataSet';
import { type Scenario, seedMedication, seedPlus } from './seedMedication';

export const historyScenarios = {
  /** As needed, a placebo week, a change that starts later, an ended course and a future one. */
  async 'schedule-states'(services) {
    const { date: today, instant } = readClock(services.clock);
    await seedPlus(services);
    const asNeededId = await seedMedication(services, {
      name: 'Ibuprofen',
      rule: { type: 'asNeeded', times: [], amount: 200 },
      createdDaysAgo: 90,
    });
    await upsertExtraDoses(
      services.database,
      [1, 4, 12].map(daysAgo => ({
        id: createUuid(),
        medicationId: asNeededId,
        takenAt: joinDateTime(addDays(today, -daysAgo), '15:20'),
        amount: 200,
        unit: 'mg',
        updatedAt: instant,
        deleted: false,
      })),
    );
    await seedMedication(services, {
      name: 'Microgynon',
      rule: {
        type: 'cycle',
        cycle: { activeDays: 21, pauseDays: 7, pauseKind: 'placebo' },
        amount: 1,
        unit: 'tablet',
        times: ['21:00'],
      },
      createdDaysAgo: 78,
      getOutcome: createOutcomeGenerator(21),
    });
    const medicationId = await seedMedication(services, {
      name: 'Sertraline',
      rule: { amount: 50 },
      createdDaysAgo: 40,
      getOutcome: createOutcomeGenerator(22),
    });
    const change = {
      medicationId,
      rule: buildRule({ startDate: addDays(today, -40), amount: 100 }),
      repeatMinutes: null,
      repeatMax: 0,
      effectiveFrom: getStartOfDay(addDays(today, 4)),
      suspended: false,
    };
    await services.database.transaction(tx => appendRevision(tx, change, instant));
    await seedMedication(services, {
      name: 'Doxycycline',
      rule: { amount: 100, endDate: addDays(today, -6) },
      createdDaysAgo: 15,
      getOutcome: createOutcomeGenerator(23),
    });
    await seedMedication(services, {
      name: 'Folic acid',
      rule: { amount: 5, startDate: addDays(today, 10) },
    });
  },
  /** Two doses a day, all taken until the app was last opened 20 days ago. */
  async 'long-absence'(services) {
    const lastOpenedOn = addDays(readClock(services.clock).date, -20);
    await seedMedication(services, {
      rule: { times: ['08:00', '20:00'] },
      createdDaysAgo: 40,
      getOutcome: slot => (slot.date <= lastOpenedOn ? 5 : null),
    });
  },
} satisfies Record<string, Scenario>;
