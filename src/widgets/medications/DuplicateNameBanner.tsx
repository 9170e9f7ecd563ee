import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import {
  findDuplicateMedications,
  keepDuplicateMedications,
  useKeptDuplicateIds,
} from '../../features/medications/duplicateNames';
import { useMedications } from '../../features/medications/medicationsSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useDoseFeedback } from '../doses/useDoseFeedback';

/** Renders nothing unless active medications share a name, as they can after a sync or a restore. */
export function DuplicateNameBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { saveChange } = useDoseFeedback();
  const medications = useMedications();
  const hasDuplicates = findDuplicateMedications(medications, []).length > 0;
  const { data: keptIds } = useKeptDuplicateIds(hasDuplicates ? undefined : skipToken);
  const duplicates = keptIds ? findDuplicateMedications(medications, keptIds) : [];
  const medicationIds = duplicates.map(({ id }) => id);

  if (!duplicates[0]) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        tone="warning"
        icon={Copy}
        title={t('duplicates.title', { name: duplicates[0].name })}
        message={t('duplicates.message')}
        action={{
          label: t('duplicates.review'),
          onPress: () => navigation.navigate('ArchiveDuplicate', { medicationIds }),
        }}
        secondaryAction={{
          label: t(duplicates.length === 2 ? 'duplicates.keepBoth' : 'duplicates.keepAll'),
          onPress: () => saveChange(keepDuplicateMedications(medicationIds)),
        }}
      />
    </Gutter>
  );
}
