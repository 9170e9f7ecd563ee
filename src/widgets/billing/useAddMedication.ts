import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { canActivateMedication } from '../../features/medications/freeTier';
import { selectMedications } from '../../features/medications/medicationsSlice';
import { selectSettings } from '../../features/settings/settingsSlice';
import type { RootState } from '../../shared/store/thunk';
import { useRequirePlus } from './useRequirePlus';

/** Returns a function that opens the editor. At the free limit, the Paywall comes first. */
export function useAddMedication(): () => void {
  const navigation = useNavigation();
  const requirePlus = useRequirePlus();
  const canAdd = useSelector((state: RootState) =>
    canActivateMedication(selectMedications(state), selectSettings(state).plus),
  );
  const openEditor = () => navigation.navigate('MedicationEditor');

  return canAdd ? openEditor : () => requirePlus('medications', openEditor);
}
