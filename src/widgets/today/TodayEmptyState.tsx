import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState';
import { useAddMedication } from '../billing/useAddMedication';

export function TodayEmptyState({ hasArchivedMedications }: { hasArchivedMedications: boolean }) {
  const { t } = useTranslation('today');
  const addMedication = useAddMedication();
  const key = hasArchivedMedications ? 'allArchived' : 'empty';
  return (
    <EmptyState
      illustration="medications"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t('addMedication'), icon: Plus, onPress: addMedication }}
    />
  );
}
