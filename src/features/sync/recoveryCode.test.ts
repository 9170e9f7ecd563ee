import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const SECRET = '000102030405060708090a0b0c0d0e0f';
const CODE = formatRecoveryCode(SECRET);

test('a code is eight groups of four Crockford characters', () => {
  expect(CODE).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}-){7}[0-9A-HJKMNP-TV-Z]{4}$/);
});

test('every secret survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{32}$/), secret => {
      expect(parseRecoveryCode(formatRecoveryCode(secret))).toEqual({ ok: true, secret });
    }),
    { seed: 1 },
  );
});

test.each([
  ['lowercase', CODE.toLowerCase()],
  ['no separators', CODE.replaceAll('-', '')],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')}\n`],
  ['en dashes and zero-width spaces', CODE.replaceAll('-', '\u2013\u200b')],
  ['O for zero and l for one', CODE.replaceAll('0', 'o').replaceAll('1', 'l')],
])('entry accepts %s', (_name, text) => {
  expect(parseRecoveryCode(text)).toEqual({ ok: true, secret: SECRET });
});

test('the checksum catches every single substituted character', () => {
  const characters = CODE.replaceAll('-', '');
  for (const [index, original] of [...characters].entries()) {
    for (const replacement of '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.replace(original, '')) {
      const text = characters.slice(0, index) + replacement + characters.slice(index + 1);
      expect(parseRecoveryCode(text)).toEqual({ ok: false, reason: 'checksum' });
    }
  }
});

test.each([
  [' - ', { reason: 'empty' }],
  [CODE.slice(0, -1), { reason: 'wrongLength', length: 31 }],
  [`${CODE}A`, { reason: 'wrongLength', length: 33 }],
  [`u${CODE.slice(1)}`, { reason: 'invalidCharacter', character: 'U' }],
  [`${CODE}🙂`, { reason: 'invalidCharacter', character: '🙂' }],
])('%j is rejected with its cause', (text, expected) => {
  expect(parseRecoveryCode(text)).toEqual({ ok: false, ...expected });
});
