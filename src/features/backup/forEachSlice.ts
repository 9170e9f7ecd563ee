import { yieldToEventLoop } from '../../shared/async/yieldToEventLoop';
import type { AppLifecycle } from '../../shared/services/AppLifecycle';
import type { ProgressOptions } from './backupFormat';

/** Bounds the JavaScript work in one task. */
const SLICE_SIZE = 100;

/** Reports progress, lets the UI run, and then rejects if `signal` is aborted. */
export async function finishStep(
  lifecycle: AppLifecycle,
  { signal, onProgress }: ProgressOptions,
  fraction: number,
): Promise<void> {
  onProgress?.(Math.min(fraction, 1));
  await yieldToEventLoop(lifecycle);
  if (signal?.aborted) {
    throw new Error('signal was aborted');
  }
}

export async function forEachSlice<Item>(
  items: readonly Item[],
  lifecycle: AppLifecycle,
  options: ProgressOptions,
  handleSlice: (slice: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += SLICE_SIZE) {
    await handleSlice(items.slice(startIndex, startIndex + SLICE_SIZE), startIndex);
    await finishStep(lifecycle, options, (startIndex + SLICE_SIZE) / items.length);
  }
}
