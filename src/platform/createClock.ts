import { AppState } from 'react-native';

import type { Clock } from '../shared/services/Clock';
import { getKnownTimeZone } from './getKnownTimeZone';
import { NativeDevice } from './specs/NativeDevice';

const MINUTE_MS = 60_000;

export function createClock(): Clock {
  const getNow = () => Date.now();

  return {
    getNow,
    getTimeZone: getKnownTimeZone,
    getElapsedRealtime: () => NativeDevice.getElapsedRealtime(),
    subscribe(listener) {
      const scheduleTick = () => setTimeout(handleTick, MINUTE_MS - (getNow() % MINUTE_MS));
      let timer = scheduleTick();

      function handleTick() {
        clearTimeout(timer);
        timer = scheduleTick();
        listener();
      }

      const timeSubscription = NativeDevice.onTimeChange(handleTick);
      // Timers pause in the background, so the pending one is misaligned after a resume.
      const stateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          handleTick();
        }
      });

      return () => {
        clearTimeout(timer);
        timeSubscription.remove();
        stateSubscription.remove();
      };
    },
  };
}
