import { simulateReminders } from '../../../dev/simulation/simulateReminders';

const TIMEOUT_MS = 300_000;

test.each([
  { platform: 'ios', seed: 1 },
  { platform: 'android', seed: 2 },
] as const)(
  'a year of random use on $platform reminds of every due dose once, and of no other',
  async options => {
    const { violations, errors, counts, scheduleTypes } = await simulateReminders({
      ...options,
      dayCount: 365,
    });

    expect(violations).toEqual([]);
    expect(errors).toEqual([]);
    // The run must reach the cases that it is meant to check.
    expect(scheduleTypes.size).toBe(5);
    expect(counts.dueDoses - counts.excusedDoses).toBeGreaterThan(500);
    expect(counts.excusedDoses).toBeGreaterThan(0);
    expect(counts.zoneNotices).toBeGreaterThan(0);
    expect(counts.lateNotices > 0).toBe(options.platform === 'android');
  },
  TIMEOUT_MS,
);
