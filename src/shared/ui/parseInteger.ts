// The code point of zero in ASCII, Arabic-Indic, Persian, Devanagari and full-width digits.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

function parseDigit(character: string): number {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? NaN : codePoint - zero;
}

/** Returns null unless `text` is a whole number from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
  const digits = Array.from(text.trim(), parseDigit);
  const value = digits.reduce((total, digit) => total * 10 + digit, 0);
  return digits.length > 0 && value >= min && value <= max ? value : null;
}
