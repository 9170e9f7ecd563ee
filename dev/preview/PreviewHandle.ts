import type { createAppRuntime } from '../../src/app/createAppRuntime';
import type { FakeServices } from '../fakes/createFakeServices';

/** What the running app exposes to the control panel and to Playwright. */
export type PreviewHandle = {
  services: FakeServices;
  runtime: ReturnType<typeof createAppRuntime>;
  /** Resolves when the app has finished its pending work and its data is saved. */
  waitUntilIdle(): Promise<void>;
  /** Deletes the saved data. A reload then starts a fresh install. */
  eraseData(): Promise<void>;
};

declare global {
  interface Window {
    doseday: PreviewHandle;
  }
}
