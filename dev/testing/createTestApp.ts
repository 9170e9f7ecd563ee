import { v4 as createUuid } from 'uuid';

import { createAppRuntime } from '../../src/app/createAppRuntime';
import { readDoseEvents } from '../../src/features/doses/doseEventRepository';
import { createMedication } from '../../src/features/medications/saveMedication';
import { readClock } from '../../src/shared/datetime/clockReading';
import type { LocalDate, LocalDateTime } from '../../src/shared/datetime/types';
import type { AppThunk } from '../../src/shared/store/thunk';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { loadScenario, type ScenarioName } from '../scenarios/loadScenario';
import type { Scenario } from '../scenarios/seedMedication';
import { buildMedicationInput, type MedicationOverrides } from './medicationInputs';

export type TestAppOptions = Parameters<typeof createFakeServices>[0] & {
  scenario?: ScenarioName | Scenario;
};

/** Launches the app without its UI on `services`, which can hold an earlier launch's data. */
export async function launchTestApp(services: FakeServices) {
  const runtime = createAppRuntime(services);
  await runtime.start();
  await runtime.waitUntilIdle();

  /** Dispatches `thunk` and waits for the refresh that follows it. */
  async function run<Result>(thunk: AppThunk<Result>): Promise<Result> {
    const result = await runtime.store.dispatch(thunk);
    await runtime.waitUntilIdle();
    return result;
  }

  const getToday = () => readClock(services.clock).date;

  return {
    services,
    runtime,
    store: runtime.store,
    run,
    /** Resolves the new medication's id. */
    async addMedication(overrides?: MedicationOverrides): Promise<string> {
      const id = createUuid();
      await run(createMedication(id, buildMedicationInput(overrides)));
      return id;
    },
    async setLocalTime(dateTime: LocalDateTime): Promise<void> {
      services.clock.setLocalTime(dateTime);
      await runtime.waitUntilIdle();
    },
    async setTimeZone(timeZone: string): Promise<void> {
      services.clock.setTimeZone(timeZone);
      await runtime.waitUntilIdle();
    },
    readEvents: (from: LocalDate = getToday(), to: LocalDate = from) =>
      readDoseEvents(services.database, { from, to }),
  };
}

export type TestApp = Awaited<ReturnType<typeof launchTestApp>>;

/** Without a scenario, the app is a fresh install. */
export async function createTestApp({ scenario, ...options }: TestAppOptions = {}) {
  const services = createFakeServices(options);
  if (scenario) {
    await loadScenario(scenario, services);
  }
  return launchTestApp(services);
}
