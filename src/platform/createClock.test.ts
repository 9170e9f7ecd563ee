import { createClock } from './createClock';
import { NativeDevice } from './specs/NativeDevice';

jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('./specs/NativeDevice', () => ({
  NativeDevice: { onTimeChange: jest.fn(() => ({ remove() {} })) },
}));

let tickTimes;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: 45_000 });
  const clock = createClock();
  tickTimes = [];
  unsubscribe = clock.subscribe(() => tickTimes.push(clock.getNow()));
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('ticks at the start of each minute', () => {
  jest.advanceTimersByTime(100_000);

  expect(tickTimes).toEqual([60_000, 120_000]);
});

test('ticks at once and realigns when the system time changes', () => {
  const [emitTimeChange] = jest.mocked(NativeDevice.onTimeChange).mock.lastCall;

  jest.setSystemTime(610_000);
  emitTimeChange();
  jest.advanceTimersByTime(60_000);

  expect(tickTimes).toEqual([610_000, 660_000]);
});

test('stops after unsubscribing', () => {
  unsubscribe();
  jest.advanceTimersByTime(100_000);

  expect(tickTimes).toEqual([]);
});
