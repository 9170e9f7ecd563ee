import { defineStoredValue } from '../../shared/database/settingsRepository';
import { readClock } from '../../shared/datetime/clockReading';
import type { Services } from '../../shared/services/Services';
import { defineQuery } from '../../shared/store/defineQuery';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { readMedications } from '../medications/medicationRepository';
import { readActiveSupplies, type SupplyStatus } from './readSupplyStatus';

export type SupplyAlert = { medicationId: string; name: string; status: SupplyStatus };

/** By medication id, the key of the alert that the user dismissed on this device. */
const dismissedAlertKeys = defineStoredValue<Record<string, string>>('dismissedSupplyAlerts', {});

const getAlertKey = (status: SupplyStatus) => `${status.kind}/${status.entryId}`;

export async function readSupplyAlerts({ database, clock }: Services): Promise<SupplyAlert[]> {
  const medications = await readMedications(database);
  const dismissedKeys = await dismissedAlertKeys.read(database);
  return (await readActiveSupplies(database, medications, readClock(clock)))
    .filter(({ status }) => status.kind === 'unitChanged' || status.isLow)
    .filter(({ medication, status }) => dismissedKeys[medication.id] !== getAlertKey(status))
    .map(({ medication, status }) => ({
      medicationId: medication.id,
      name: medication.name,
      status,
    }));
}

export const useSupplyAlerts = defineQuery('supplyAlerts', readSupplyAlerts);

/** Hides each alert until its medication's next count or refill. */
export function dismissSupplyAlerts(alerts: readonly SupplyAlert[]): AppThunk {
  return commitChange(async tx => {
    const keys = await dismissedAlertKeys.read(tx);
    const entries = alerts.map(({ medicationId, status }) => [medicationId, getAlertKey(status)]);
    await dismissedAlertKeys.write(tx, { ...keys, ...Object.fromEntries(entries) });
  });
}
