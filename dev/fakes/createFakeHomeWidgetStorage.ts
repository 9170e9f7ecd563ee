import type {
  HomeWidgetActionFile,
  HomeWidgetStorage,
} from '../../src/shared/services/HomeWidgetStorage';
import type { Unsubscribe } from '../../src/shared/services/Unsubscribe';
import { createEmitter } from './createEmitter';
import { createFaultInjector, type FaultControls } from './createFaultInjector';

type StorageMethod = Exclude<keyof HomeWidgetStorage, 'subscribeToDoseLinks'>;

export type FakeHomeWidgetStorage = HomeWidgetStorage &
  FaultControls<StorageMethod> & {
    getSnapshot(): string | null;
    getWriteCount(): number;
    getActionFiles(): HomeWidgetActionFile[];
    /** Records a tap, as the iOS widget does. */
    addActionFile(file: HomeWidgetActionFile): void;
    /** Opens a dose from the widget. With no subscriber, the next one receives the link. */
    openDoseLink(eventId: string): void;
    subscribeToSnapshot(listener: () => void): Unsubscribe;
  };

export function createFakeHomeWidgetStorage(): FakeHomeWidgetStorage {
  const { faultControls, throwInjectedFault } = createFaultInjector<StorageMethod>();
  const doseLinks = createEmitter<[string]>();
  const snapshotChanges = createEmitter();
  const actionFiles = new Map<string, HomeWidgetActionFile>();
  const launchLinks: string[] = [];
  let snapshot: string | null = null;
  let writeCount = 0;

  return {
    ...faultControls,
    async readSnapshot() {
      throwInjectedFault('readSnapshot');
      return snapshot;
    },
    async writeSnapshot(json) {
      throwInjectedFault('writeSnapshot');
      snapshot = json;
      writeCount += 1;
      snapshotChanges.emit();
    },
    async readActionFiles() {
      throwInjectedFault('readActionFiles');
      return [...actionFiles.values()];
    },
    async deleteActionFiles(names) {
      throwInjectedFault('deleteActionFiles');
      names.forEach(name => actionFiles.delete(name));
    },
    subscribeToDoseLinks(listener) {
      launchLinks.splice(0).forEach(eventId => listener(eventId));
      return doseLinks.subscribe(listener);
    },

    getSnapshot: () => snapshot,
    getWriteCount: () => writeCount,
    getActionFiles: () => [...actionFiles.values()],
    addActionFile: file => void actionFiles.set(file.name, file),
    openDoseLink(eventId) {
      if (doseLinks.getListenerCount() === 0) {
        launchLinks.push(eventId);
      }
      doseLinks.emit(eventId);
    },
    subscribeToSnapshot: snapshotChanges.subscribe,
  };
}
