import { writeSettings } from '../../src/shared/database/settingsRepository';
import { seedTypical } from './baseScenarios';
import type { Scenario } from './seedMedication';

export const plusScenarios = {
  async locked(services) {
    await seedTypical(services);
    await writeSettings(services.database, { lockEnabled: true });
  },
} satisfies Record<string, Scenario>;
