import { z } from 'zod';

import type { FlagStorage } from '../../shared/services/FlagStorage';
import type { SyncState } from './syncState';

const FLAG_KEY = 'syncCursor';

const checkpointSchema = z.object({
  cursor: z.string(),
  /** The `SyncState` values at the time of saving. */
  connectionId: z.string(),
  pageCount: z.int(),
  lastSyncedAt: z.number().nullable(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/**
 * Flag storage can outlive the database, as after a reinstall or a device transfer. A cursor counts
 * only when the database that holds `state` has committed every page before it.
 */
export async function readCheckpoint(
  flags: FlagStorage,
  state: SyncState,
): Promise<Checkpoint | null> {
  const json = await flags.getItem(FLAG_KEY);
  const checkpoint = checkpointSchema.safeParse(JSON.parse(json ?? 'null')).data;
  return checkpoint?.connectionId === state.connectionId && checkpoint.pageCount <= state.pageCount
    ? checkpoint
    : null;
}

export function writeCheckpoint(flags: FlagStorage, checkpoint: Checkpoint): Promise<void> {
  return flags.setItem(FLAG_KEY, JSON.stringify(checkpoint));
}

export function deleteCheckpoint(flags: FlagStorage): Promise<void> {
  return flags.removeItem(FLAG_KEY);
}
