import { skipToken } from '@reduxjs/toolkit/query/react';

import type { Services } from '../services/Services';
import { queryApi } from './queryApi';

export type QueryResult<Data> = {
  /** Undefined until the first result for the current argument arrives. */
  data: Data | undefined;
  isError: boolean;
  retry(): void;
};

export { skipToken };

/**
 * Creates a hook that runs `read` while its component is mounted, and again after every refresh.
 * `name` must be unique. The argument and the result must be plain JSON data.
 */
export function defineQuery<Data, Argument = void>(
  name: string,
  read: (services: Services, argument: Argument) => Promise<Data>,
): (argument: Argument | typeof skipToken) => QueryResult<Data> {
  const endpoint = queryApi.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.query<unknown, unknown>({
        providesTags: ['database'],
        async queryFn(argument, { extra }) {
          const services = extra as Services;
          try {
            return { data: await read(services, argument as Argument) };
          } catch (error) {
            services.logger.logError(`query ${name}`, error);
            return { error: name };
          }
        },
      }),
    }),
  }).endpoints[name];
  if (!endpoint) {
    throw new Error(`Query endpoint "${name}" was not injected`);
  }

  return function useQuery(argument) {
    const { data, isError, refetch } = endpoint.useQuery(argument, {
      selectFromResult: result => ({
        data: result.currentData,
        isError: 'error' in result && result.error !== undefined,
      }),
    });
    return { data: data as Data | undefined, isError, retry: refetch };
  };
}
