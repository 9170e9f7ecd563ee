import { createFakeDisplay, type FakeDisplay } from '../../fakes/createFakeDisplay';
import type { PreviewParams } from '../previewParams';

/** Follows the browser's preferences, unless `params` overrides them. */
export function createPreviewDisplay({ theme, fontScale = 1, motion }: PreviewParams): FakeDisplay {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const getColorScheme = () => theme ?? (darkQuery.matches ? 'dark' : 'light');
  const display = createFakeDisplay({
    colorScheme: getColorScheme(),
    fontScale,
    isReducedMotion: motion
      ? motion === 'reduced'
      : matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
  darkQuery.addEventListener('change', () =>
    display.setSettings({ colorScheme: getColorScheme() }),
  );
  return display;
}
