import { v5 as createUuid } from 'uuid';

import { avatarHues } from '../theme/avatarHues';
import { getAvatarAppearance, getInitials } from './avatarAppearance';

it.each([
  ['Metformin', 'ME'],
  ['  5-HTP', '5H'],
  ['💊 Iron', 'IR'],
  ['👩‍⚕️❤️', ''],
  ['e\u0301pine\u0301phrine', 'E\u0301P'],
  ['аспирин', 'АС'],
  ['𠮷田薬', '𠮷田'],
])('gives "%s" the initials "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('spreads ids over every hue and shape', () => {
  const appearances = Array.from({ length: 200 }, (_, index) =>
    getAvatarAppearance(createUuid(String(index), createUuid.URL)),
  );

  expect(new Set(appearances.map(({ hue }) => hue)).size).toBe(avatarHues.length);
  expect(new Set(appearances.map(({ path }) => path)).size).toBe(8);
});
