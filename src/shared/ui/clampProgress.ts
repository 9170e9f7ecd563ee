/** Limits `progress` to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampProgress(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0));
}
