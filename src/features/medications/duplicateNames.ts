import { groupBy } from '../../shared/collections';
import { defineStoredValue } from '../../shared/database/settingsRepository';
import { defineQuery } from '../../shared/store/defineQuery';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import type { Medication } from './medicationSchema';

/** The medications that the user chose to keep although they share a name. */
const keptDuplicateIds = defineStoredValue<string[]>('keptDuplicateIds', []);

export const useKeptDuplicateIds = defineQuery('keptDuplicateIds', ({ database }) =>
  keptDuplicateIds.read(database),
);

/** Names with the same key count as duplicates. */
function getNameKey(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').trim().toLowerCase();
}

/** The active medication, other than `id`, that has the same name. */
export function findActiveDuplicate(
  medications: readonly Medication[],
  { id, name }: Pick<Medication, 'id' | 'name'>,
): Medication | undefined {
  const key = getNameKey(name);
  return medications.find(
    other => other.active && other.id !== id && getNameKey(other.name) === key,
  );
}

/** The first group of active medications that share a name, unless the user kept all of them. */
export function findDuplicateMedications(
  medications: readonly Medication[],
  keptIds: readonly string[],
): Medication[] {
  const groups = groupBy(
    medications.filter(medication => medication.active),
    medication => getNameKey(medication.name),
  );
  const isUnresolved = (group: Medication[]) =>
    group.length > 1 && group.some(({ id }) => !keptIds.includes(id));
  return [...groups.values()].find(isUnresolved) ?? [];
}

export function keepDuplicateMedications(ids: readonly string[]): AppThunk {
  return commitChange(async tx =>
    keptDuplicateIds.write(tx, [...new Set([...(await keptDuplicateIds.read(tx)), ...ids])]),
  );
}
