import { createSerialTask } from './createSerialTask';

function createLoggingTask() {
  const log = [];
  const task = createSerialTask(async () => {
    log.push('start');
    await new Promise(resolve => setImmediate(resolve));
    log.push('end');
  });
  return { task, log };
}

test('calls made during a run share one rerun, which starts after it', async () => {
  const { task, log } = createLoggingTask();
  await Promise.all([task.run(), task.run(), task.run()]);
  expect(log).toEqual(['start', 'end', 'start', 'end']);
});

test('waitUntilIdle includes the rerun', async () => {
  const { task, log } = createLoggingTask();
  task.run();
  task.run();
  await task.waitUntilIdle();
  expect(log).toHaveLength(4);
});

test('a rejected run does not prevent the rerun', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('first run'));
  const task = createSerialTask(work);
  const results = await Promise.allSettled([task.run(), task.run()]);
  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
