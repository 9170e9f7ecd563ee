import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { PreviewParams } from '../../dev/preview/previewParams';
import { openPreview, waitUntilStable } from './preview';

const CATALOG_DIRECTORY = path.join(__dirname, '../catalog');

/** One screen in one state. Each file in e2e/catalog exports an array of these as `entries`. */
export type CatalogEntry = {
  /** The screenshot's file name, unique across the catalog. */
  name: string;
  params: PreviewParams;
  /** Goes from the app's first screen to the state to show. */
  prepare?(page: Page): Promise<void>;
};

export function loadCatalog(): (CatalogEntry & { area: string })[] {
  const catalog = readdirSync(CATALOG_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const { entries }: { entries: CatalogEntry[] } = require(path.join(
        CATALOG_DIRECTORY,
        fileName,
      ));
      return entries.map(entry => ({ ...entry, area: path.basename(fileName, '.ts') }));
    });
  const names = catalog.map(({ name }) => name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName) {
    throw new Error(`Catalog entry name "${duplicateName}" is not unique`);
  }
  return catalog;
}

export async function openCatalogEntry(page: Page, entry: CatalogEntry, params?: PreviewParams) {
  await openPreview(page, { ...entry.params, ...params });
  await entry.prepare?.(page);
  await waitUntilStable(page);
}
