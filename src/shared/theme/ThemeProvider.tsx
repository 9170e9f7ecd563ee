import { type PropsWithChildren, useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { createTheme } from './theme';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { display } = useServices();
  const subscribe = useCallback((listener: () => void) => display.subscribe(listener), [display]);
  const settings = useSyncExternalStore(subscribe, () => display.getSettings());
  const theme = useMemo(() => createTheme(settings), [settings]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
