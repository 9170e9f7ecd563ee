import type { CatalogEntry } from '../support/catalog';

export const entries: CatalogEntry[] = [
  { name: 'startup-loading', params: { scenario: 'empty', database: 'paused' } },
  { name: 'startup-database-error', params: { scenario: 'empty', database: 'openFailure' } },
];
