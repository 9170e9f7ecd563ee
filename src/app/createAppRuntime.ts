import { createAction } from '@reduxjs/toolkit';

import { backfillDoseEvents } from '../features/doses/updateDoseEvents';
import { selectIsDownloading } from '../features/sync/syncSlice';
import { createSerialTask } from '../shared/async/createSerialTask';
import { migrateDatabase, NewerDatabaseError } from '../shared/database/migrateDatabase';
import type { Services } from '../shared/services/Services';
import type { Unsubscribe } from '../shared/services/Unsubscribe';
import { invalidateQueries, queryApi } from '../shared/store/queryApi';
import { dataChanged } from '../shared/store/thunk';
import { createStore } from './createStore';
import type { RuntimeContext } from './lifecycle/RuntimeContext';
import { startAppLock } from './lifecycle/startAppLock';
import { startBilling } from './lifecycle/startBilling';
import { startHomeWidget } from './lifecycle/startHomeWidget';
import { startRefreshTriggers } from './lifecycle/startRefreshTriggers';
import { startReminders } from './lifecycle/startReminders';
import { startSync } from './lifecycle/startSync';
import { subscribeToForeground } from './lifecycle/subscribeToForeground';
import { runRefresh } from './runRefresh';
import { startupSettled } from './startupSlice';

const FEATURE_STARTERS = [
  startRefreshTriggers,
  startAppLock,
  startReminders,
  startHomeWidget,
  startBilling,
  startSync,
];

const refreshFinished = createAction('refreshFinished');

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** The app without its UI. A headless task and the screens share one instance. */
export function createAppRuntime(services: Services) {
  const { database, logger } = services;
  const { store, listeners } = createStore(services);
  const runningTasks = new Set<Promise<void>>();
  let subscriptions: Unsubscribe[] = [];
  let migration: Promise<void> | null = null;

  /** Migrates once. After a failure, the next call tries again. */
  function openDatabase(): Promise<void> {
    migration ??= migrateDatabase(database).catch(error => {
      migration = null;
      store.dispatch(
        startupSettled(error instanceof NewerDatabaseError ? 'newerDatabase' : 'failed'),
      );
      throw error;
    });
    return migration;
  }

  function runTask(operation: string, task: () => Promise<unknown>): Promise<void> {
    const promise = openDatabase()
      .then(task)
      .then(
        () => undefined,
        error => logger.logError(operation, error),
      )
      .finally(() => runningTasks.delete(promise));
    runningTasks.add(promise);
    return promise;
  }

  const backfillTask = createSerialTask(() =>
    runTask('backfill dose events', async () => {
      // Until its last page, a download leaves gaps that would be filled with missed doses.
      if (await backfillDoseEvents(services, () => selectIsDownloading(store.getState()))) {
        store.dispatch(invalidateQueries());
      }
    }),
  );

  const refreshTask = createSerialTask(() =>
    runTask('refresh', async () => {
      await store.dispatch(runRefresh());
      store.dispatch(refreshFinished());
      backfillTask.run();
    }),
  );

  function handleDataChanged(): void {
    // The screens show a write at once, even while a refresh is busy with notifications.
    if (refreshTask.isRunning()) {
      store.dispatch(invalidateQueries());
    }
    refreshTask.run();
  }

  /** Resolves when no refresh, task or query is running. */
  async function waitUntilIdle(): Promise<void> {
    const getRunningWork = () => [
      ...runningTasks,
      ...[refreshTask, backfillTask]
        .filter(task => task.isRunning())
        .map(task => task.waitUntilIdle()),
      ...store.dispatch(queryApi.util.getRunningQueriesThunk()),
    ];
    for (let work = getRunningWork(); work.length > 0; work = getRunningWork()) {
      await Promise.all(work);
    }
  }

  const context: RuntimeContext = {
    services,
    store,
    runTask,
    refresh: refreshTask.run,
    subscribeToRefresh: effect =>
      listeners.startListening({ actionCreator: refreshFinished, effect }),
    subscribeToForeground: listener => subscribeToForeground(services.lifecycle, listener),
  };

  /** Registers every handler synchronously, then resolves after the first refresh. */
  function start(): Promise<void> {
    subscriptions = [
      listeners.startListening({ actionCreator: dataChanged, effect: handleDataChanged }),
      ...FEATURE_STARTERS.flatMap(startFeature => startFeature(context)),
    ];
    services.backgroundScheduler.register(() => refreshTask.run().then(waitUntilIdle));
    runTask('delete temporary files', () => services.files.deleteTemporaryFiles());
    return refreshTask.run();
  }

  function stop(): void {
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  }

  return { services, store, start, stop, refresh: refreshTask.run, waitUntilIdle };
}
