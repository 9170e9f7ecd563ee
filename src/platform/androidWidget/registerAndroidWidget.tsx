import {
  registerWidgetTaskHandler,
  type WidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { getMaxRowCount } from '../../features/homeWidget/homeWidgetMetrics';
import { getHoldEnd, selectContent } from '../../features/homeWidget/selectContent';
import { parseSnapshot } from '../../features/homeWidget/snapshot';
import { readClock } from '../../shared/datetime/clockReading';
import type { Services } from '../../shared/services/Services';
import { type ColorScheme, colorsByScheme } from '../../shared/theme/colors';
import { gradientsByScheme } from '../../shared/theme/gradients';
import { AndroidWidget } from './AndroidWidget';
import { TAKE_DOSE_ACTION } from './WidgetRow';

const MIN_MEDIUM_WIDTH = 270;
const MAX_TEXT_SCALE = 1.15;

type LogTap = (eventId: string) => Promise<void>;

/** Resolves the instant at which a held row needs another draw, or null. */
async function drawWidget(services: Services, task: WidgetTaskHandlerProps) {
  const { homeWidgetStorage, clock, display } = services;
  const { width, height } = task.widgetInfo;
  const size = width < MIN_MEDIUM_WIDTH ? 'small' : 'medium';
  const textScale = Math.min(display.getSettings().fontScale, MAX_TEXT_SCALE);
  const snapshot = parseSnapshot(await homeWidgetStorage.readSnapshot());
  const content = selectContent(snapshot, readClock(clock), getMaxRowCount(size, height));

  const renderScheme = (scheme: ColorScheme) => (
    <AndroidWidget
      content={content}
      style={{
        size,
        textScale,
        colors: colorsByScheme[scheme],
        gradients: gradientsByScheme[scheme],
      }}
    />
  );
  task.renderWidget({ light: renderScheme('light'), dark: renderScheme('dark') });
  return getHoldEnd(content);
}

export function createWidgetTaskHandler(services: Services, logTap: LogTap): WidgetTaskHandler {
  return async task => {
    if (task.widgetAction === 'WIDGET_DELETED') {
      return;
    }
    try {
      const eventId = task.clickActionData?.eventId;
      if (task.clickAction === TAKE_DOSE_ACTION && typeof eventId === 'string') {
        await logTap(eventId);
      }
      const holdEnd = await drawWidget(services, task);
      if (holdEnd !== null) {
        // Timers run during a headless task, which may last 30 seconds.
        await new Promise<void>(resolve => setTimeout(resolve, holdEnd - services.clock.getNow()));
        await drawWidget(services, task);
      }
    } catch (error) {
      services.logger.logError('draw Android widget', error);
    }
  };
}

/** Call at launch, because a widget event can start a headless process. iOS never runs the task. */
export function registerAndroidWidget(services: Services, logTap: LogTap): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(services, logTap));
}
