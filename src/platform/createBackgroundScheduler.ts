import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../shared/services/BackgroundScheduler';
import type { Logger } from '../shared/services/Logger';

/** Must equal `TASK_KEY` in RefreshJobService.kt. */
const SYSTEM_EVENT_TASK_KEY = 'SystemEvent';

const FETCH_CONFIG = {
  minimumFetchInterval: 60,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createBackgroundScheduler(logger: Logger): BackgroundScheduler {
  return {
    register(task) {
      // React Native does not finish a rejected headless task until its timeout.
      const runTask = () => task().catch(error => logger.logError('runBackgroundTask', error));
      const finishFetch = (taskId: string) => BackgroundFetch.finish(taskId);
      const handleFetch = async (taskId: string) => {
        await runTask();
        finishFetch(taskId);
      };

      AppRegistry.registerHeadlessTask(SYSTEM_EVENT_TASK_KEY, () => runTask);
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishFetch(taskId) : handleFetch(taskId),
      );
      // iOS rejects while Background App Refresh is off.
      BackgroundFetch.configure(FETCH_CONFIG, handleFetch, finishFetch).catch(error =>
        logger.logError('configureBackgroundFetch', error),
      );
    },
  };
}
