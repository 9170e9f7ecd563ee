import { type SyncApi, SyncApiError } from '../../src/shared/services/SyncApi';
import { createFakeSyncServer, type FakeSyncServer } from './createFakeSyncServer';
import { createFaultInjector, type FaultControls } from './createFaultInjector';
import { createLatency, type LatencyControls } from './createLatency';

export type SyncOperation = keyof SyncApi;

/** Wraps a request. It can throw, call `send` any number of times, or do other work meanwhile. */
export type RequestInterceptor = <Result>(
  operation: SyncOperation,
  send: () => Result,
) => Promise<Result>;

export type FakeSyncApi = SyncApi &
  FaultControls<SyncOperation> &
  LatencyControls & {
    server: FakeSyncServer;
    /** While offline, requests fail with `network` and change notices are lost. */
    setOffline(isOffline: boolean): void;
    setInterceptor(interceptor: RequestInterceptor | null): void;
    /** Every attempted request, failed ones included. */
    getRequests(): SyncOperation[];
  };

/** One device's connection to `server`. Pass a `SyncApiError` to `failNext` to force a failure. */
export function createFakeSyncApi(server = createFakeSyncServer()): FakeSyncApi {
  const { faultControls, throwInjectedFault } = createFaultInjector<SyncOperation>();
  const { latencyControls, applyLatency } = createLatency();
  const requests: SyncOperation[] = [];
  let isOffline = false;
  let interceptor: RequestInterceptor | null = null;

  async function sendRequest<Result>(operation: SyncOperation, send: () => Result) {
    requests.push(operation);
    await applyLatency();
    throwInjectedFault(operation);
    if (isOffline) {
      throw new SyncApiError('network');
    }
    return interceptor ? interceptor(operation, send) : send();
  }

  return {
    ...faultControls,
    ...latencyControls,
    server,
    setOffline: value => void (isOffline = value),
    setInterceptor: value => void (interceptor = value),
    getRequests: () => [...requests],

    checkHealth: () => sendRequest('checkHealth', () => undefined),
    push: ({ storeKey }, records) => sendRequest('push', () => server.push(storeKey, records)),
    pull: ({ storeKey }, cursor) => sendRequest('pull', () => server.pull(storeKey, cursor)),
    deleteStore: ({ storeKey }) => sendRequest('deleteStore', () => server.deleteStore(storeKey)),

    subscribe({ storeKey }, { onChange, onClose }) {
      let isSubscribed = true;
      let removeListener = () => {};
      function unsubscribe() {
        isSubscribed = false;
        removeListener();
      }
      function handleClose() {
        if (isSubscribed) {
          unsubscribe();
          onClose();
        }
      }
      sendRequest('subscribe', () => {
        removeListener();
        if (isSubscribed) {
          removeListener = server.subscribe(storeKey, {
            onChange: () => isSubscribed && !isOffline && onChange(),
            onClose: handleClose,
          });
        }
      }).catch(handleClose);
      return unsubscribe;
    },
  };
}
