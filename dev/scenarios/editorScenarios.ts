import { buildMedicationInput } from '../testing/medicationInputs';
import { readMedication } from '../../src/features/medications/medicationRepository';
import { writeMedicationEdit } from '../../src/features/medications/saveMedication';
import { readClock } from '../../src/shared/datetime/clockReading';
import { addDays, getWeekday } from '../../src/shared/datetime/localDate';
import { type Scenario, seedMedication, seedPlus } from './seedMedication';

export const editorScenarios = {
  /** Plus, and no medications. */
  'empty-plus': seedPlus,
  /** A weekly dose that was taken this morning. */
  async 'weekly-dose'(services) {
    const weekdays = [getWeekday(readClock(services.clock).date)];
    await seedMedication(services, {
      name: 'Alendronate',
      rule: { type: 'weekdays', weekdays, amount: 70, times: ['06:30'] },
      createdDaysAgo: 28,
      getOutcome: () => 5,
    });
  },
  /** A higher amount starts in four days. */
  async 'pending-change'(services) {
    const now = readClock(services.clock);
    const id = await seedMedication(services, { createdDaysAgo: 3, getOutcome: () => 5 });
    const { rule } = (await readMedication(services.database, id)).schedule;
    const input = buildMedicationInput({ rule: { ...rule, amount: 850 } });
    await services.database.transaction(tx =>
      writeMedicationEdit(tx, now, id, input, addDays(now.date, 4)),
    );
  },
} satisfies Record<string, Scenario>;
