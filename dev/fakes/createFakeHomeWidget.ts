import { parseTap } from '../../src/features/homeWidget/homeWidgetTap';
import { selectContent } from '../../src/features/homeWidget/selectContent';
import { parseSnapshot } from '../../src/features/homeWidget/snapshot';
import { readClock } from '../../src/shared/datetime/clockReading';
import type { FakeServices } from './createFakeServices';

/** The widget's process. It sees only the shared storage and the clock. */
export function createFakeHomeWidget({ homeWidgetStorage, clock }: FakeServices) {
  function getContent(maxRowCount = Infinity) {
    const taps = homeWidgetStorage.getActionFiles().flatMap(file => parseTap(file.content) ?? []);
    const snapshot = parseSnapshot(homeWidgetStorage.getSnapshot());
    return selectContent(snapshot, readClock(clock), maxRowCount, taps);
  }

  return {
    getContent,
    getRows(maxRowCount = Infinity) {
      const content = getContent(maxRowCount);
      return content.type === 'day' ? content.rows : [];
    },
    /** Writes an action file, as the iOS widget's check button does. */
    writeTap(eventId: string) {
      const { instant, dateTime } = readClock(clock);
      homeWidgetStorage.addActionFile({
        name: `${instant}-${homeWidgetStorage.getActionFiles().length}.json`,
        content: JSON.stringify({ eventId, instant, dateTime }),
      });
    },
  };
}
