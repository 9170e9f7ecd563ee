import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import {
  type PullPage,
  type StoreAddress,
  type SyncApi,
  SyncApiError,
  type SyncErrorKind,
} from '../services/SyncApi';
import type { components, paths } from './syncApi.generated';

type Schemas = components['schemas'];

/** The part of the WebSocket API that React Native, browsers and `ws` share. */
export interface StoreSocket {
  addEventListener(type: 'open' | 'message' | 'error' | 'close', listener: () => void): void;
  send(text: string): void;
  close(): void;
}

export type HttpSyncApiOptions = {
  WebSocket: new (url: string) => StoreSocket;
  timeoutMs?: number;
};

/** Below the 30 seconds that a background task gets. */
const DEFAULT_TIMEOUT_MS = 20_000;

const EVENTS_PATH: keyof paths = '/sync/events';

const healthSchema: z.ZodType<Schemas['Health']> = z.object({ status: z.literal('ok') });

const pushResponseSchema: z.ZodType<Schemas['PushResponse']> = z.object({
  acceptedIds: z.array(z.string()),
});

// Decryption authenticates each record's fields, so one malformed record does not fail its page.
const pullResponseSchema: z.ZodType<PullPage> = z.object({
  records: z.array(
    z.object({ id: z.string(), type: z.string(), updatedAt: z.string(), payload: z.string() }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
});

const problemSchema = z.object({ code: z.string() });

// The client acts on these, so a proxy's bare 409 or 410 must not count as one.
const ERROR_KINDS_BY_CODE = new Map<string, SyncErrorKind>([
  ['unknown_cursor', 'unknownCursor'],
  ['store_deleted', 'storeDeleted'],
  ['quota_exceeded', 'quotaExceeded'],
] satisfies [Schemas['Problem']['code'], SyncErrorKind][]);

/** `Retry-After` is a number of seconds or an HTTP date, which is relative to `Date`. */
function getRetryAfterMs({ headers }: AxiosResponse): number {
  const value = String(headers['retry-after']);
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(String(headers.date));
  return delayMs > 0 ? delayMs : 0;
}

function toSyncApiError(response: AxiosResponse): SyncApiError {
  if (response.status === 429 || response.status >= 500) {
    return new SyncApiError('unavailable', getRetryAfterMs(response));
  }
  const problem = problemSchema.safeParse(response.data);
  return new SyncApiError(
    problem.success ? ERROR_KINDS_BY_CODE.get(problem.data.code) ?? 'rejected' : 'invalidResponse',
  );
}

export function createHttpSyncApi(options: HttpSyncApiOptions): SyncApi {
  const client = axios.create({
    timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig & { url: keyof paths },
    expected: { status: number; schema: z.ZodType<Body> },
  ): Promise<Body> {
    // The axios error holds the store key, so it is not kept as the cause.
    const response = await client.request(config).catch(() => {
      throw new SyncApiError('network');
    });
    const body = expected.schema.safeParse(response.data);
    if (response.status !== expected.status || !body.success) {
      throw toSyncApiError(response);
    }
    return body.data;
  }

  const getStoreConfig = ({ serverUrl, storeKey }: StoreAddress) => ({
    baseURL: serverUrl,
    headers: { Authorization: `Bearer ${storeKey}` },
  });

  return {
    async checkHealth(serverUrl) {
      await sendRequest(
        { baseURL: serverUrl, url: '/healthz' },
        { status: 200, schema: healthSchema },
      );
    },

    async push(store, records) {
      const { acceptedIds } = await sendRequest(
        { ...getStoreConfig(store), method: 'post', url: '/sync/push', data: records },
        { status: 200, schema: pushResponseSchema },
      );
      return acceptedIds;
    },

    pull: (store, cursor) =>
      sendRequest(
        { ...getStoreConfig(store), url: '/sync/pull', params: { since: cursor } },
        { status: 200, schema: pullResponseSchema },
      ),

    async deleteStore(store) {
      await sendRequest(
        { ...getStoreConfig(store), method: 'delete', url: '/sync/store' },
        { status: 204, schema: z.unknown() },
      );
    },

    subscribe({ serverUrl, storeKey }, { onChange, onClose }) {
      const socket = new options.WebSocket(serverUrl.replace(/^http/, 'ws') + EVENTS_PATH);
      let isSubscribed = true;
      function handleClose() {
        if (isSubscribed) {
          isSubscribed = false;
          onClose();
        }
      }
      socket.addEventListener('open', () => socket.send(storeKey));
      // Every frame means "pull", so its content is not read.
      socket.addEventListener('message', () => isSubscribed && onChange());
      socket.addEventListener('error', handleClose);
      socket.addEventListener('close', handleClose);
      return () => {
        isSubscribed = false;
        socket.close();
      };
    },
  };
}
