import type { BackgroundScheduler } from '../../src/shared/services/BackgroundScheduler';

export type FakeBackgroundScheduler = BackgroundScheduler & {
  /** Runs the most recently registered task, as a background fetch does. */
  runTask(): Promise<void>;
};

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    register(task) {
      registeredTask = task;
    },
    async runTask() {
      if (!registeredTask) {
        throw new Error('runTask requires a registered task');
      }
      await registeredTask();
    },
  };
}
