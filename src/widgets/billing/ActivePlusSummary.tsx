import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';
import { HeroLayout } from '../../shared/ui/screen/HeroLayout';
import { PaidFeatureList } from './PaidFeatureList';
import { useOpenUrl } from './useOpenUrl';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ActivePlusSummary({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['billing', 'common']);
  const openUrl = useOpenUrl();

  return (
    <HeroLayout
      isCompact
      title={t('title')}
      subtitle={t('subtitle.active')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:done')} onPress={onClose} />
          <Button
            variant="text"
            label={t('manageSubscription')}
            onPress={() => openUrl(SUBSCRIPTIONS_URL)}
          />
        </>
      }
    >
      <PaidFeatureList />
    </HeroLayout>
  );
}
