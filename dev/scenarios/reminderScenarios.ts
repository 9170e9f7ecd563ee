import { type Scenario, seedMedication, seedPlus } from './seedMedication';

const REPEATS = { repeatMinutes: 15, repeatMax: 2 } as const;

export const reminderScenarios = {
  /** Two doses share the 08:00 reminder. The 20:00 one includes a dose with private wording. */
  async 'shared-reminders'(services) {
    await seedPlus(services);
    await seedMedication(services, { ...REPEATS, rule: { times: ['08:00', '20:00'] } });
    await seedMedication(services, { ...REPEATS, name: 'Ramipril', rule: { amount: 5 } });
    await seedMedication(services, {
      name: 'Sertraline',
      privateWording: true,
      rule: { amount: 50, times: ['20:00'] },
    });
  },
} satisfies Record<string, Scenario>;
