import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Card } from '../../shared/ui/Card';
import { FeatureRow } from '../../shared/ui/FeatureRow';

export function SharingSummary() {
  const { t } = useTranslation('sync', { keyPrefix: 'sharing' });
  return (
    <Card variant="content">
      <FeatureRow icon={LockKeyhole} title={t('privateTitle')} description={t('private')} />
      <FeatureRow icon={RefreshCw} title={t('sharedTitle')} description={t('shared')} />
      <FeatureRow icon={Smartphone} title={t('localTitle')} description={t('local')} />
    </Card>
  );
}
