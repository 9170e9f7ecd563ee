import type BottomSheet from '@gorhom/bottom-sheet';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { durations } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useToast } from '../toast/useToast';

export type SheetController = {
  /** Slides the sheet out and removes its route. Further calls do nothing. */
  close(): void;
  /** Like `close`, then runs `callback`, which may navigate. */
  closeThen(callback: () => void): void;
  isClosing: boolean;
  bottomSheetRef: RefObject<BottomSheet | null>;
};

/** Call it in a sheet route's component, and pass the result to `Sheet`. */
export function useSheet(): SheetController {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { isReducedMotion } = useTheme();
  const { hideToast } = useToast();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  const [isClosing, setIsClosing] = useState(false);

  // The toast and the keyboard of the screen below would cover the sheet.
  useEffect(() => {
    hideToast();
    Keyboard.dismiss();
  }, [hideToast]);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const startClosing = useCallback(
    (callback?: () => void) => {
      const navigatorState = navigation.getState();
      const isRoutePresent = navigatorState?.routes.some(route => route.key === routeKey);
      if (timerRef.current !== undefined || !isRoutePresent) {
        return;
      }
      const duration = isReducedMotion ? 0 : durations.standard;
      setIsClosing(true);
      Keyboard.dismiss();
      bottomSheetRef.current?.forceClose({ duration: Math.max(duration, 1) });
      // A timer, because the sheet reports no close when it has not been laid out yet.
      timerRef.current = setTimeout(() => {
        // `source` and `target` remove this route even if another has been pushed above it.
        navigation.dispatch({
          ...StackActions.pop(),
          source: routeKey,
          target: navigatorState?.key,
        });
        callback?.();
      }, duration);
    },
    [isReducedMotion, navigation, routeKey],
  );
  const close = useCallback(() => startClosing(), [startClosing]);

  return useMemo(
    () => ({ close, closeThen: startClosing, isClosing, bottomSheetRef }),
    [close, isClosing, startClosing],
  );
}
