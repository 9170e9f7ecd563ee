import { avatarHues } from '../theme/avatarHues';

/** Corner radii in a 100-unit square, clockwise from the top left. */
const SHAPES = [
  [50, 50, 50, 50],
  [32, 32, 32, 32],
  [50, 50, 50, 18],
  [50, 18, 50, 18],
  [18, 50, 50, 50],
  [50, 50, 24, 24],
  [18, 50, 18, 50],
  [24, 24, 50, 50],
] as const;

const HASH_MODULUS = 1_000_003;
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/gu;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** The same `id` gives the same hue and outline on every device. */
export function getAvatarAppearance(id: string) {
  const hash = hashText(id);
  const hue = avatarHues[hash % avatarHues.length] ?? avatarHues[0];
  const [topLeft, topRight, bottomRight, bottomLeft] =
    SHAPES[Math.floor(hash / avatarHues.length) % SHAPES.length] ?? SHAPES[0];
  const path = [
    `M0 ${topLeft}A${topLeft} ${topLeft} 0 0 1 ${topLeft} 0`,
    `H${100 - topRight}A${topRight} ${topRight} 0 0 1 100 ${topRight}`,
    `V${100 - bottomRight}A${bottomRight} ${bottomRight} 0 0 1 ${100 - bottomRight} 100`,
    `H${bottomLeft}A${bottomLeft} ${bottomLeft} 0 0 1 0 ${100 - bottomLeft}Z`,
  ].join('');
  return { hue, path };
}

/** The first two letters or digits of `name`. Emoji and punctuation are skipped, so it can be empty. */
export function getInitials(name: string): string {
  return (name.toUpperCase().match(LETTER_PATTERN) ?? []).slice(0, 2).join('');
}
