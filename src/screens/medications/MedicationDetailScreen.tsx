import { useTranslation } from 'react-i18next';

import { useMedication } from '../../features/medications/medicationsSlice';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { MedicationDetails } from '../../widgets/medications/MedicationDetails';
import { useMedicationActions } from '../../widgets/medications/useMedicationActions';

export function MedicationDetailScreen({ navigation, route }: ScreenProps<'MedicationDetail'>) {
  const { t } = useTranslation(['medications', 'common']);
  const { medicationId } = route.params;
  const medication = useMedication(medicationId);
  const closeScreen = () => navigation.goBack();
  const { getActions, dialog } = useMedicationActions(closeScreen);

  return (
    <StackScreen
      title={t('detail.title')}
      headerAction={
        medication && (
          <Button
            variant="text"
            isCompact
            label={t('common:edit')}
            onPress={() => navigation.navigate('MedicationEditor', { medicationId })}
          />
        )
      }
    >
      {medication ? (
        <MedicationDetails medication={medication} actions={getActions(medication)} />
      ) : (
        <EmptyState
          illustration="archive"
          title={t('detail.goneTitle')}
          message={t('detail.goneMessage')}
          action={{ label: t('detail.goneAction'), onPress: closeScreen }}
        />
      )}
      {dialog}
    </StackScreen>
  );
}
