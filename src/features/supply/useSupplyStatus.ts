import { readClock } from '../../shared/datetime/clockReading';
import { defineQuery, skipToken } from '../../shared/store/defineQuery';
import { useFormatter } from '../localization/useFormatter';
import { findMedication } from '../medications/medicationRepository';
import { useMedication } from '../medications/medicationsSlice';
import { summarizeSupply } from './describeSupply';
import { readSupplyStatus } from './readSupplyStatus';

/** Null when the medication does not exist or does not track its supply. */
export const useSupplyQuery = defineQuery('supply', async ({ database, clock }, id: string) => {
  const medication = await findMedication(database, id);
  return medication && readSupplyStatus(database, medication, readClock(clock));
});

/** The supply in brief, for a list. Null while loading and when it is not tracked. */
export function useSupplyStatus(medicationId: string) {
  const formatter = useFormatter();
  const isTracked = Boolean(useMedication(medicationId)?.supply);
  const status = useSupplyQuery(isTracked ? medicationId : skipToken).data;
  if (!status) {
    return null;
  }
  const isKnown = status.kind === 'known';
  return {
    text: summarizeSupply(status, formatter),
    isLow: isKnown && status.isLow,
    hasWarning: !isKnown || status.isLow,
    fillFraction: isKnown ? status.fillFraction : 0,
  };
}
