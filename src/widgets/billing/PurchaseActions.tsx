import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { type BillingNotice, isErrorNotice } from './billingNotice';
import { ProductPicker } from './ProductPicker';
import { PurchaseLinks } from './PurchaseLinks';
import type { PurchaseFlow } from './usePurchaseFlow';

function NoticeBanner({ notice }: { notice: BillingNotice }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const message = t(`results.${notice}`);
  const tone = isErrorNotice(notice) ? 'error' : 'info';
  // An error banner announces itself.
  useAnnouncement(tone === 'info' ? message : undefined);

  return <Banner tone={tone} message={message} style={styles.notice} />;
}

/** The Paywall's footer, which keeps the prices and any notice on screen beside the buttons. */
export function PurchaseActions({ flow, onClose }: { flow: PurchaseFlow; onClose(): void }) {
  const { t } = useTranslation(['billing', 'common']);
  const styles = useStyles();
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
      <View style={styles.divider} />
      <ProductPicker flow={flow} />
      {!loadErrorCode && (
        <Text variant="label" tone="secondary" isCentered style={styles.summary}>
          {selectedProduct
            ? t(`products.${selectedProduct.period}.summary`, {
                price: selectedProduct.displayPrice,
              })
            : t('products.loading')}
        </Text>
      )}
      {notice && <NoticeBanner notice={notice} />}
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
      <PurchaseLinks flow={flow} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Reaches the edges of the footer, above which the feature list scrolls.
  divider: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.xl,
    marginBottom: spacing.md,
    height: 1,
    backgroundColor: colors.track,
  },
  notice: { marginBottom: spacing.sm },
  summary: { marginVertical: spacing.xs },
}));
