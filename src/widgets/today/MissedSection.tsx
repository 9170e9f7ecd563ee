import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { useMissedCount } from '../../features/history/useMissedCount';
import { DoseSection } from './DoseSection';

export function MissedSection({ doses }: { doses: readonly DoseEvent[] }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const count = Math.max(useMissedCount() ?? 0, doses.length);
  return (
    <DoseSection
      doses={doses}
      title={t('sections.missed')}
      tone="error"
      action={{
        label: t('review.action', { count }),
        accessibilityLabel: t('review.label', { count }),
        onPress: () => navigation.navigate('MissedReview'),
      }}
    />
  );
}
