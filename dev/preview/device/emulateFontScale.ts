import type { TextProps } from 'react-native';

import type { Display } from '../../../src/shared/services/Display';

// react-native-web gives every outermost Text and every TextInput a `dir` attribute.
const TEXT_SELECTOR =
  '[dir="auto"], [dir="auto"] span, input:not([type="date"], [type="time"]), textarea';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** react-native-web drops the scaling props, so they are read from the React tree. */
function getScaleLimit(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

const scaleLength = (length: string, scale: number) =>
  length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;

function scaleAllText(fontScale: number) {
  const { classList } = document.documentElement;
  classList.remove('font-scaled');
  if (fontScale === 1) {
    return;
  }
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.dataset.scaledText = '';
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
  }
  classList.add('font-scaled');
}

/** Scales font sizes and line heights by `fontScale`, as a phone's OS does. */
export function emulateFontScale(display: Display) {
  const applyFontScale = () => scaleAllText(display.getSettings().fontScale);
  display.subscribe(applyFontScale);
  new MutationObserver(applyFontScale).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
