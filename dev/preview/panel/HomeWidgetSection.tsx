import { useEffect } from 'react';

import { getMaxRowCount } from '../../../src/features/homeWidget/homeWidgetMetrics';
import { getHoldEnd } from '../../../src/features/homeWidget/selectContent';
import { createTheme } from '../../../src/shared/theme/theme';
import { ThemeContext } from '../../../src/shared/theme/useTheme';
import { HOME_WIDGET_HEIGHT, HomeWidgetView } from '../../../src/widgets/homeWidget/HomeWidgetView';
import { createFakeHomeWidget } from '../../fakes/createFakeHomeWidget';
import { Section, type SectionProps } from './controls';

const SIZES = ['medium', 'small'] as const;

export function HomeWidgetSection({ services }: SectionProps) {
  const { homeWidgetStorage, lifecycle, display, clock } = services;
  const widget = createFakeHomeWidget(services);
  const tapCount = homeWidgetStorage.getActionFiles().length;
  const holdEnd = getHoldEnd(widget.getContent());

  // A frozen clock would hold a checked row forever.
  useEffect(() => {
    if (holdEnd === null) {
      return;
    }
    const endHold = () => clock.setNow(Math.max(clock.getNow(), holdEnd));
    const timeout = setTimeout(endHold, holdEnd - clock.getNow());
    return () => clearTimeout(timeout);
  }, [clock, holdEnd]);

  const actions = {
    takeDose(eventId: string) {
      widget.writeTap(eventId);
      // On a phone, a visible widget means that the app refreshes before the user sees it again.
      if (lifecycle.getState() === 'active') {
        window.doseday.runtime.refresh();
      }
    },
    openDose(eventId: string) {
      lifecycle.setState('active');
      homeWidgetStorage.openDoseLink(eventId);
    },
  };

  return (
    <Section title="Home-screen widget">
      <ThemeContext value={createTheme(display.getSettings())}>
        <div className="home-widgets">
          {SIZES.map(size => (
            <div key={size} role="group" aria-label={`${size} widget`}>
              <HomeWidgetView
                content={widget.getContent(getMaxRowCount(size, HOME_WIDGET_HEIGHT))}
                size={size}
                actions={actions}
              />
            </div>
          ))}
        </div>
      </ThemeContext>
      {tapCount > 0 && <p className="hint">Taps waiting for the app: {tapCount}</p>}
    </Section>
  );
}
