import { type Scenario, seedMedication, seedPlus } from './seedMedication';

export const homeWidgetScenarios = {
  /** Every dose is taken five minutes after its time. */
  async 'widget-all-taken'(services) {
    await seedPlus(services);
    await seedMedication(services, {
      rule: { times: ['08:00', '22:00'] },
      createdDaysAgo: 3,
      getOutcome: () => 5,
    });
  },
  async 'widget-nothing-due'(services) {
    await seedPlus(services);
    await seedMedication(services, {
      rule: { type: 'interval', intervalDays: 14 },
      createdDaysAgo: 3,
    });
  },
  async 'widget-private'(services) {
    await seedPlus(services);
    await seedMedication(services, { rule: { times: ['08:00', '20:00'] } });
    await seedMedication(services, {
      name: 'Sertraline',
      privateWording: true,
      rule: { times: ['07:30'] },
    });
  },
} satisfies Record<string, Scenario>;
