import { avatarHues, avatarOpacity } from './avatarHues';
import { colorsByScheme, wellFillOpacities } from './colors';
import { gradientsByScheme } from './gradients';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const parseChannel = (color, index) =>
  parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
const parseColor = color => [0, 1, 2].map(index => parseChannel(color, index));

function blendColor(color, base, alpha = color.length > 7 ? parseChannel(color, 3) : 1) {
  return parseColor(color).map((channel, index) => channel * alpha + base[index] * (1 - alpha));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(parseColor(foreground)), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combinePairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const STATUSES = ['accent', 'success', 'warning', 'error'];
const NEUTRAL_TEXTS = ['textPrimary', 'textSecondary'];
const MARKS = ['successMark', 'warningMark', 'errorMark'];

const TEXT_PAIRS = [
  ...combinePairs([...NEUTRAL_TEXTS, ...STATUSES], ['surface', 'background', 'fill', 'well']),
  ...combinePairs(NEUTRAL_TEXTS, ['track', ...STATUSES.map(status => `${status}Tint`)]),
  ...STATUSES.map(status => [status, `${status}Tint`]),
  ...combinePairs(['onAccent'], ['accentFill', 'errorFill']),
  ...combinePairs(['onToast', 'toastAction'], ['toast']),
  ['accent', 'thumb'],
];

const GRAPHIC_PAIRS = [
  ...combinePairs(['icon', 'accentFill', ...MARKS], ['surface', 'background']),
  ...combinePairs(['onMark'], MARKS),
  ['icon', 'fill'],
];

it('computes the WCAG ratio of black on white as 21', () => {
  expect(getContrast('#000000', parseColor('#FFFFFF'))).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s theme', scheme => {
  const colors = colorsByScheme[scheme];

  // A translucent background is measured over both surfaces that it can sit on.
  const getLowestContrast = (foreground, background) =>
    Math.min(
      ...[colors.surface, colors.background].map(base =>
        getContrast(colors[foreground], blendColor(colors[background], parseColor(base))),
      ),
    );

  it.each(TEXT_PAIRS)('%s text on %s meets AA', (foreground, background) => {
    expect(getLowestContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRAPHIC_PAIRS)('%s graphic on %s meets AA', (foreground, background) => {
    expect(getLowestContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(Object.values(gradientsByScheme[scheme]).flat())('text on stop %s meets AA', stop => {
    expect(getContrast(colors.onGradient, parseColor(stop))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(STATUSES)('text on a well filled with %s meets AA', status => {
    const fill = status === 'accent' ? colors.accentFill : colors[`${status}Mark`];
    const background = blendColor(fill, parseColor(colors.well), wellFillOpacities[scheme]);
    const contrasts = [colors.textSecondary, colors[status]].map(text =>
      getContrast(text, background),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(avatarHues)('initials on avatar hue $base meet AA', hue => {
    const initials = scheme === 'light' ? hue.initials : colors.textPrimary;
    const background = blendColor(hue.base, parseColor(colors.surface), avatarOpacity.end);
    expect(getContrast(initials, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
