import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { type BillingNotice, isErrorNotice } from './billingNotice';
import type { PurchaseFlow } from './usePurchaseFlow';

function NoticeBanner({ notice }: { notice: BillingNotice }) {
  const { t } = useTranslation('billing');
  const message = t(`results.${notice}`);
  const tone = isErrorNotice(notice) ? 'error' : 'info';
  // An error banner announces itself.
  useAnnouncement(tone === 'info' ? message : undefined);

  return <Banner tone={tone} message={message} style={styles.aboveButton} />;
}

/** The Paywall's footer. A notice sits beside the button that caused it, so it is never off screen. */
export function PurchaseActions({ flow, onClose }: { flow: PurchaseFlow; onClose(): void }) {
  const { t } = useTranslation(['billing', 'common']);
  const { selectedProduct, activeRequest, loadErrorCode, notice } = flow;

  if (loadErrorCode === 'unavailable') {
    return (
      <>
        <NoticeBanner notice={loadErrorCode} />
        <Button variant="secondary" label={t('keepFreePlan')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {selectedProduct && (
        <Text variant="label" tone="secondary" isCentered style={styles.aboveButton}>
          {t(`products.${selectedProduct.period}.summary`, { price: selectedProduct.displayPrice })}
        </Text>
      )}
      {loadErrorCode ? (
        <Button label={t('common:retry')} onPress={flow.reloadProducts} />
      ) : (
        <Button
          label={t('purchase')}
          isLoading={activeRequest === 'purchase'}
          isDisabled={!selectedProduct || activeRequest === 'restore'}
          onPress={flow.purchase}
        />
      )}
      <Button
        variant="text"
        label={t('restore')}
        isLoading={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={flow.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  aboveButton: { marginBottom: spacing.xs },
});
