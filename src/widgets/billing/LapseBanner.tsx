import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { FREE_MEDICATION_LIMIT } from '../../features/medications/freeTier';
import { useMedications } from '../../features/medications/medicationsSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { usePausedMedicationIds } from './usePausedMedicationIds';

const MAX_LISTED_NAME_COUNT = 3;

/** Renders nothing unless a lapse has paused reminders. */
export function LapseBanner() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { formatList } = useFormatter();
  const pausedIds = usePausedMedicationIds();
  const names = useMedications()
    .filter(({ id }) => pausedIds.includes(id))
    .map(({ name }) => name);

  if (names.length === 0) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        tone="warning"
        icon={BellOff}
        title={
          names.length > MAX_LISTED_NAME_COUNT
            ? t('lapse.titleWithCount', { medicationCount: names.length })
            : t('lapse.titleWithNames', { names: formatList(names) })
        }
        message={t('lapse.message', { limit: FREE_MEDICATION_LIMIT })}
        action={{
          label: t('lapse.action'),
          onPress: () => navigation.navigate('Paywall', { feature: 'medications' }),
        }}
      />
    </Gutter>
  );
}
