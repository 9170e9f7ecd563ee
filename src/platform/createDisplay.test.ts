import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';

import { createDisplay } from './createDisplay';

const setWindow = changes =>
  Dimensions.set({ window: { ...Dimensions.get('window'), ...changes } });

async function createObservedDisplay() {
  const display = createDisplay({ logError: jest.fn() });
  const listener = jest.fn();
  display.subscribe(listener);
  await AccessibilityInfo.isReduceMotionEnabled();
  return { display, listener };
}

beforeEach(() => {
  setWindow({ fontScale: 1 });
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(null);
  jest.spyOn(Appearance, 'addChangeListener');
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
});

test('is light when the system reports no color scheme', async () => {
  const { display } = await createObservedDisplay();

  expect(display.getSettings().colorScheme).toBe('light');
});

test('follows the color scheme', async () => {
  const { display } = await createObservedDisplay();

  jest.mocked(Appearance.getColorScheme).mockReturnValue('dark');
  jest.mocked(Appearance.addChangeListener).mock.lastCall[0]({ colorScheme: 'dark' });

  expect(display.getSettings().colorScheme).toBe('dark');
});

test('notifies its listener of a new font scale', async () => {
  const { display, listener } = await createObservedDisplay();

  setWindow({ fontScale: 2 });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(display.getSettings().fontScale).toBe(2);
});

test('keeps the same settings object when only the window size changes', async () => {
  const { display } = await createObservedDisplay();
  const settings = display.getSettings();

  setWindow({ width: 321 });

  expect(display.getSettings()).toBe(settings);
});

test('keeps reduced motion when another setting changes', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const { display } = await createObservedDisplay();

  setWindow({ fontScale: 2 });

  expect(display.getSettings().isReducedMotion).toBe(true);
});
