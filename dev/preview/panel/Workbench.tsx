import { useEffect, useReducer, useState } from 'react';

import type { PreviewHandle } from '../PreviewHandle';
import { AppSection } from './AppSection';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { SegmentedField } from './controls';
import { DeviceSection } from './DeviceSection';
import { HomeWidgetSection } from './HomeWidgetSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';

const POLL_INTERVAL_MS = 300;

const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

function ControlPanel({ handle }: { handle: PreviewHandle }) {
  const { services } = handle;
  return (
    <>
      <div className="panel-column">
        <ClockSection services={services} />
        <NotificationsSection services={services} />
        <HomeWidgetSection services={services} />
      </div>
      <div className="panel-column">
        <AppSection handle={handle} />
        <DeviceSection services={services} />
        <PermissionsSection services={services} />
        <BillingSection services={services} />
      </div>
    </>
  );
}

/** The app in a phone-sized frame, beside the controls of its fakes. */
export function Workbench() {
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZES>('regular');
  // The fakes are mutable and the app changes them too, so the panel reads them on every render.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const handle: PreviewHandle | undefined = window.doseday;
  const isInBackground = handle?.services.lifecycle.getState() === 'background';

  return (
    <div className="workbench">
      <main className="stage">
        <div className="phone">
          <iframe title="Doseday" src={location.href} {...SCREEN_SIZES[screenSize]} />
          {isInBackground && <p className="phone-cover">Doseday is in the background</p>}
        </div>
        <SegmentedField<typeof screenSize>
          label="Screen"
          options={{ small: 'Small', regular: 'Regular', large: 'Large' }}
          value={screenSize}
          onChange={setScreenSize}
        />
      </main>
      <aside className="panel" aria-label="Control panel" onClick={rerender} onChange={rerender}>
        {handle && <ControlPanel handle={handle} />}
      </aside>
    </div>
  );
}
