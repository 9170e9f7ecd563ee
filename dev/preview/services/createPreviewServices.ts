import { createHttpSyncApi } from '../../../src/shared/api/createHttpSyncApi';
import { createFakeFlagStorage } from '../../fakes/createFakeFlagStorage';
import { createFakeKeychain } from '../../fakes/createFakeKeychain';
import { createFakeLogger } from '../../fakes/createFakeLogger';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import type { PreviewParams } from '../previewParams';
import { createLocalStore } from './browserStorage';
import { createBrowserFiles } from './createBrowserFiles';
import { createBrowserSoundPlayer } from './createBrowserSoundPlayer';
import { createPreviewClock } from './createPreviewClock';
import { createPreviewDatabase } from './createPreviewDatabase';
import { createPreviewDisplay } from './createPreviewDisplay';

const DELIVERY_INTERVAL_MS = 1000;

export function createPreviewServices(params: PreviewParams): FakeServices {
  const { scenario, platform, locale = navigator.language } = params;
  const createStore = (namespace: string) => (scenario ? new Map() : createLocalStore(namespace));

  const services = createFakeServices({
    platform,
    locale,
    permission: scenario ? 'granted' : 'undetermined',
    clock: createPreviewClock(params),
    database: createPreviewDatabase(),
    display: createPreviewDisplay(params),
    files: createBrowserFiles(),
    flags: createFakeFlagStorage(createStore('flags')),
    keychain: createFakeKeychain(createStore('keychain')),
    logger: createFakeLogger(({ operation, error }) => console.info(`[${operation}]`, error)),
    soundPlayer: createBrowserSoundPlayer(),
    syncApi: createHttpSyncApi({ WebSocket }),
  });
  setInterval(services.notifier.deliverDueTriggers, DELIVERY_INTERVAL_MS);
  return { ...services, appInfo: { ...services.appInfo, defaultSyncUrl: location.origin } };
}
