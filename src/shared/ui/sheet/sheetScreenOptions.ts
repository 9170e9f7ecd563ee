import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The options of a route whose content is a `Sheet`, which animates by itself. */
export const sheetScreenOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  headerShown: false,
  gestureEnabled: false,
};
