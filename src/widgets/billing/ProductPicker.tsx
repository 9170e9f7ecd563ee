import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { radii, spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Skeleton } from '../../shared/ui/Skeleton';
import { SkeletonGroup } from '../../shared/ui/SkeletonGroup';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';
import type { PurchaseFlow } from './usePurchaseFlow';

const OPTION_HEIGHT = 84;
const SKELETON_KEYS = ['month', 'year', 'lifetime'];

export function ProductPicker({ flow }: { flow: PurchaseFlow }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  if (flow.isLoading) {
    return (
      <SkeletonGroup>
        <SplitRow>
          {SKELETON_KEYS.map(key => (
            <Skeleton key={key} height={OPTION_HEIGHT} radius={radii.control} />
          ))}
        </SplitRow>
      </SkeletonGroup>
    );
  }
  if (flow.products.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('products.label')}>
      <SplitRow>
        {flow.products.map(({ id, period, displayPrice }) => {
          const isSelected = id === flow.selectedProduct?.id;
          const title = t(`products.${period}.title`);
          const unit = t(`products.${period}.unit`);
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              aria-label={joinLabels(title, `${displayPrice} ${unit}`)}
              isDisabled={flow.activeRequest !== null}
              onPress={() => flow.selectProduct(id)}
              style={[
                styles.option,
                !isLargeText && styles.stretched,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="labelMedium" tone={isSelected ? 'accent' : 'secondary'}>
                {title}
              </Text>
              <Text variant="heading" isCentered>
                {displayPrice}
              </Text>
              <Text variant="caption" tone={isSelected ? 'primary' : 'secondary'}>
                {unit}
              </Text>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon icon={Check} tone="onAccent" size={14} strokeWidth={3} />
                </View>
              )}
            </Touchable>
          );
        })}
      </SplitRow>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    minHeight: OPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.track,
  },
  stretched: { flexGrow: 1 },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
  checkMark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
}));
