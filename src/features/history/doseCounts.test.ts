import { EMPTY_COUNTS, getAdherence, getDayMark } from './doseCounts';

describe('getDayMark', () => {
  test.each([
    [{}, 'noDoses'],
    [{ taken: 3, missed: 1 }, 'missed'],
    [{ pending: 1, missed: 1 }, 'missed'],
    [{ taken: 2 }, 'allTaken'],
    [{ taken: 1, pending: 1 }, 'partial'],
    [{ taken: 1, skipped: 1 }, 'partial'],
    [{ skipped: 2 }, 'partial'],
    [{ pending: 2 }, 'planned'],
  ])('marks %j as %s', (counts, expected) => {
    expect(getDayMark({ ...EMPTY_COUNTS, ...counts })).toBe(expected);
  });
});

describe('getAdherence', () => {
  test.each([
    ['is null when no dose was due', { pending: 4 }, null],
    ['ignores pending doses', { taken: 1, pending: 3 }, 1],
    ['counts skipped and missed doses as due', { taken: 2, skipped: 1, missed: 1 }, 0.5],
    ['rounds to a whole percent', { taken: 2, missed: 1 }, 0.67],
    ['does not round up to 100%', { taken: 999, skipped: 1 }, 0.99],
    ['does not round down to 0%', { taken: 1, missed: 999 }, 0.01],
    ['is 0 when no dose was taken', { missed: 5 }, 0],
  ])('%s', (_name, counts, expected) => {
    expect(getAdherence({ ...EMPTY_COUNTS, ...counts })).toBe(expected);
  });
});
