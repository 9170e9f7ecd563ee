import type { HomeWidgetStorage } from '../shared/services/HomeWidgetStorage';
import type { Logger } from '../shared/services/Logger';
import { NativeHomeWidget } from './specs/NativeHomeWidget';

const DOSE_LINK_PATTERN = /^doseday:\/\/dose\/([\w-]+)$/;

export function createHomeWidgetStorage(logger: Logger): HomeWidgetStorage {
  return {
    // iOS resolves `undefined` for a nil value.
    readSnapshot: async () => (await NativeHomeWidget.readSnapshot()) ?? null,
    writeSnapshot: json => NativeHomeWidget.writeSnapshot(json),
    readActionFiles: () => NativeHomeWidget.readActionFiles(),
    deleteActionFiles: names => NativeHomeWidget.deleteActionFiles(names),
    // `Linking` misses a URL that arrives with a new scene or activity after JavaScript has started.
    subscribeToDoseLinks(listener) {
      async function deliverPendingLink() {
        try {
          const eventId = (await NativeHomeWidget.takePendingLink())?.match(DOSE_LINK_PATTERN)?.[1];
          if (eventId) {
            listener(eventId);
          }
        } catch (error) {
          logger.logError('openDoseLink', error);
        }
      }

      const subscription = NativeHomeWidget.onPendingLink(deliverPendingLink);
      deliverPendingLink();
      return () => subscription.remove();
    },
  };
}
