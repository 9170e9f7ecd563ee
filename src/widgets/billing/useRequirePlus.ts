import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { selectSettings } from '../../features/settings/settingsSlice';
import type { PaidFeature } from '../../shared/navigation/settingsParams';
import type { RootState } from '../../shared/store/thunk';

/**
 * Returns a function that calls `proceed` at once with Plus, and returns its result. Without Plus
 * it opens the Paywall, and calls `proceed` when the user comes back with Plus. The calling
 * component must stay mounted until then.
 */
export function useRequirePlus() {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const continuationRef = useRef<(() => unknown) | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const proceed = continuationRef.current;
        continuationRef.current = null;
        if (selectSettings(store.getState()).plus) {
          proceed?.();
        }
      }),
    [navigation, store],
  );

  return useCallback(
    (feature: PaidFeature, proceed: () => unknown): unknown => {
      if (selectSettings(store.getState()).plus) {
        return proceed();
      }
      continuationRef.current = proceed;
      return navigation.navigate('Paywall', { feature });
    },
    [navigation, store],
  );
}
