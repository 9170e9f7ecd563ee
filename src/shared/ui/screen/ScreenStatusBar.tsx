import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useContext } from 'react';
import { StatusBar } from 'react-native';

import { useTheme } from '../../theme/useTheme';

function FocusGate({ children }: PropsWithChildren) {
  return useIsFocused() ? children : null;
}

/** Sets the status bar's style while its screen is focused, or always when outside a navigator. */
export function ScreenStatusBar({ isOnDarkBackground }: { isOnDarkBackground?: boolean }) {
  const { colorScheme } = useTheme();
  const isRoute = useContext(NavigationContext) !== undefined;
  const isLight = isOnDarkBackground || colorScheme === 'dark';
  const statusBar = <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />;

  return isRoute ? <FocusGate>{statusBar}</FocusGate> : statusBar;
}
