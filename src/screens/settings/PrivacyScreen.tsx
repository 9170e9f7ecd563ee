import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { FeatureRow } from '../../shared/ui/FeatureRow';
import { InfoPage } from '../../widgets/settings/InfoPage';

export function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <InfoPage title={t('title')} headline={t('headline')} illustration="sync">
      <FeatureRow icon={Smartphone} {...t('points.storage', { returnObjects: true })} />
      <FeatureRow icon={KeyRound} {...t('points.sync', { returnObjects: true })} />
      <FeatureRow icon={EyeOff} {...t('points.tracking', { returnObjects: true })} />
    </InfoPage>
  );
}
