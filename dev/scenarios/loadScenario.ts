import { backfillDoseEvents } from '../../src/features/doses/updateDoseEvents';
import { ONBOARDING_FLAG_KEY } from '../../src/features/settings/onboardingSlice';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase';
import type { FakeServices } from '../fakes/createFakeServices';
import { baseScenarios } from './baseScenarios';
import { editorScenarios } from './editorScenarios';
import { historyScenarios } from './historyScenarios';
import { homeWidgetScenarios } from './homeWidgetScenarios';
import { plusScenarios } from './plusScenarios';
import { reminderScenarios } from './reminderScenarios';
import { supplyScenarios } from './supplyScenarios';
import { syncScenarios } from './syncScenarios';
import { todayScenarios } from './todayScenarios';
import type { Scenario } from './seedMedication';

const SCENARIOS = {
  ...baseScenarios,
  ...editorScenarios,
  ...historyScenarios,
  ...homeWidgetScenarios,
  ...plusScenarios,
  ...reminderScenarios,
  ...supplyScenarios,
  ...syncScenarios,
  ...todayScenarios,
};

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Fills the fakes as if the app had been used before. Call it before the runtime starts. */
export async function loadScenario(scenario: ScenarioName | Scenario, services: FakeServices) {
  await migrateDatabase(services.database);
  await services.flags.setItem(ONBOARDING_FLAG_KEY, 'true');
  const seed: Scenario = typeof scenario === 'string' ? SCENARIOS[scenario] : scenario;
  await seed(services);
  await backfillDoseEvents(services);
}
