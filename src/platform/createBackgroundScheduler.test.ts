import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createBackgroundScheduler } from './createBackgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const logger = { logError: jest.fn() };
const task = jest.fn(async () => {});

beforeEach(() => {
  jest.clearAllMocks();
  createBackgroundScheduler(logger).register(task);
});

test('finishes a fetch whose task rejects', async () => {
  task.mockRejectedValueOnce(new Error('disk full'));
  const [, handleFetch] = jest.mocked(BackgroundFetch.configure).mock.lastCall;

  await handleFetch('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test.each([
  [false, 1],
  [true, 0],
])('finishes a headless fetch with timeout=%s after %i runs', async (timeout, runCount) => {
  const [handleHeadlessFetch] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall;

  await handleHeadlessFetch({ taskId: 'fetch', timeout });

  expect(task).toHaveBeenCalledTimes(runCount);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('registers the task under the key that the Android job starts', async () => {
  const [taskKey, getTask] = registerHeadlessTask.mock.lastCall;

  await getTask()({});

  expect(task).toHaveBeenCalledTimes(1);
  expect(
    readFileSync('android/app/src/main/java/com/doseday/app/refresh/RefreshJobService.kt', 'utf8'),
  ).toContain(`TASK_KEY = "${taskKey}"`);
});
