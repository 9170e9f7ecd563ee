import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import type { FakeServices } from '../../fakes/createFakeServices';

const SIGNAL_BAR_HEIGHTS = [4, 6, 8.5, 11];

/** The status bar and the home indicator, drawn over the safe-area insets. */
export function SystemBars({ services: { clock, locale } }: { services: FakeServices }) {
  const localTime = useSyncExternalStore(clock.subscribe, clock.getLocalTime);
  const hour = Number(localTime.slice(11, 13));
  const time = locale.getSettings().uses24HourClock
    ? localTime.slice(11)
    : `${hour % 12 || 12}${localTime.slice(13)}`;

  return createPortal(
    <div aria-hidden>
      <svg className="status-bar-shapes">
        <mask id="status-bar-mask">
          <g fill="white">
            <text x="8%" y="15">
              {time}
            </text>
            <svg x="93%" y="4" overflow="visible">
              {SIGNAL_BAR_HEIGHTS.map((height, index) => (
                <rect
                  key={height}
                  x={index * 4.5 - 50}
                  y={11.5 - height}
                  width="3"
                  height={height}
                  rx="1"
                />
              ))}
              <rect x="-25.5" y="0.5" width="22" height="11" rx="3.5" fill="none" stroke="gray" />
              <rect x="-24" y="2" width="16" height="8" rx="2" />
              <rect x="-2" y="4" width="1.5" height="4" rx="0.75" fill="gray" />
            </svg>
          </g>
        </mask>
      </svg>
      <div className="status-bar" />
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
