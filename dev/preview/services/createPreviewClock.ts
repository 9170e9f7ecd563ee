import { createFakeClock, type FakeClock } from '../../fakes/createFakeClock';
import { DEFAULT_NOW } from '../../fakes/createFakeServices';
import type { PreviewParams } from '../previewParams';

const POLL_INTERVAL_MS = 500;

function startMinuteTicks(clock: FakeClock) {
  let notifiedMinute = clock.getLocalTime();
  clock.subscribe(() => {
    notifiedMinute = clock.getLocalTime();
  });
  setInterval(() => {
    if (clock.getLocalTime() !== notifiedMinute) {
      clock.advanceMinutes(0);
    }
  }, POLL_INTERVAL_MS);
}

/** Frozen at `params.now`, or running from the browser's time. */
export function createPreviewClock(params: PreviewParams): FakeClock {
  const { now, zone = Intl.DateTimeFormat().resolvedOptions().timeZone } = params;
  if (now) {
    // A millisecond passes with each tap, so that consecutive writes are ordered as on a phone.
    let tapCount = 0;
    document.addEventListener('pointerdown', () => tapCount++, { capture: true });
    return createFakeClock({ now, zone, getTicks: () => tapCount });
  }
  const clock = createFakeClock({ now: DEFAULT_NOW, zone, getTicks: Date.now });
  clock.setNow(Date.now());
  startMinuteTicks(clock);
  return clock;
}
