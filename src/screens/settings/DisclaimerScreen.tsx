import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { FeatureRow } from '../../shared/ui/FeatureRow';
import { InfoPage } from '../../widgets/settings/InfoPage';

export function DisclaimerScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'disclaimer' });
  return (
    <InfoPage title={t('title')} headline={t('headline')} illustration="reminder">
      <FeatureRow icon={NotebookPen} {...t('points.records', { returnObjects: true })} />
      <FeatureRow icon={CalendarCheck} {...t('points.plan', { returnObjects: true })} />
      <FeatureRow icon={BellRing} {...t('points.delivery', { returnObjects: true })} />
    </InfoPage>
  );
}
