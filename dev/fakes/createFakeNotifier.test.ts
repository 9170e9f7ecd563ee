import { createFakeServices } from './createFakeServices';

async function createNotifier() {
  const { clock, notifier } = createFakeServices();
  await notifier.configure({ channelNames: {}, actions: {} });
  const scheduleAfter = (id, minuteCount) =>
    notifier.schedule({
      id,
      fireAt: clock.getNow() + minuteCount * 60_000,
      eventIds: [],
      followUpEventIds: [],
    });
  const getDeliveredIds = () => notifier.getDeliveries().map(({ id }) => id);
  return { clock, notifier, scheduleAfter, getDeliveredIds };
}

test('delivers the triggers that the clock passes, in order', async () => {
  const { clock, scheduleAfter, getDeliveredIds } = await createNotifier();
  await scheduleAfter('second', 20);
  await scheduleAfter('first', 10);
  await scheduleAfter('third', 30);
  clock.advanceMinutes(20);
  expect(getDeliveredIds()).toEqual(['first', 'second']);
});

test('rejects a trigger that is not in the future', async () => {
  const { scheduleAfter } = await createNotifier();
  await expect(scheduleAfter('now', 0)).rejects.toThrow('fireAt');
});

test('keeps the last 64 triggers added', async () => {
  const { notifier, scheduleAfter } = await createNotifier();
  for (let index = 1; index <= 65; index += 1) {
    await scheduleAfter(String(index), index);
  }
  expect(notifier.listTriggers()).toHaveLength(64);
  expect(notifier.listTriggers()[0].id).toBe('2');
});

test('fires a wiped trigger only after it is scheduled again', async () => {
  const { clock, notifier, scheduleAfter, getDeliveredIds } = await createNotifier();
  await scheduleAfter('wiped', 10);
  await scheduleAfter('recreated', 10);
  notifier.wipeAlarms();
  await scheduleAfter('recreated', 10);
  clock.advanceMinutes(10);
  expect(getDeliveredIds()).toEqual(['recreated']);
});

test('hands a press to the next subscriber when the app is not running', async () => {
  const { clock, notifier, scheduleAfter } = await createNotifier();
  await scheduleAfter('reminder', 10);
  clock.advanceMinutes(10);
  await notifier.press('reminder');
  const listener = jest.fn(async () => {});
  notifier.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ type: 'pressed' }));
});
