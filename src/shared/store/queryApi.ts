import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Caches the results of the database queries that mounted components use, and no others. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: ['database'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Reruns every query in use. Unchanged parts of a result keep their identity. */
export const invalidateQueries = () => queryApi.util.invalidateTags(['database']);
