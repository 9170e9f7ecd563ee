import { useTranslation } from 'react-i18next';

import { FREE_MEDICATION_LIMIT } from '../../features/medications/freeTier';
import type { PaidFeature } from '../../shared/navigation/settingsParams';
import { HeroLayout } from '../../shared/ui/screen/HeroLayout';
import { Text } from '../../shared/ui/Text';
import { PaidFeatureList } from './PaidFeatureList';
import { PurchaseActions } from './PurchaseActions';
import { usePurchaseFlow } from './usePurchaseFlow';

export function PlusOffer({ feature, onClose }: { feature?: PaidFeature; onClose(): void }) {
  const { t } = useTranslation('billing');
  const flow = usePurchaseFlow();

  return (
    <HeroLayout
      isCompact
      title={t('title')}
      subtitle={t(`subtitle.${feature ?? 'default'}`, { limit: FREE_MEDICATION_LIMIT })}
      onClose={onClose}
      footer={<PurchaseActions flow={flow} onClose={onClose} />}
    >
      <PaidFeatureList leadingFeature={feature ?? 'medications'} />
      {!flow.loadErrorCode && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('renewalTerms')}
        </Text>
      )}
    </HeroLayout>
  );
}
