/** The backing store of a fake: a `Map` in tests, and browser storage in the preview. */
export type KeyValueStore = {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
};
