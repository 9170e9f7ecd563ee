import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import type { KnownSupply } from '../../features/supply/readSupplyStatus';
import { useMissedSinceCount } from '../../features/supply/useMissedSinceCount';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';

/** The terms that add up to the remainder. */
export function SupplyLedger({ supply }: { supply: KnownSupply }) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const { formatAmount, formatCount, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const { count, refills, usedQuantity, settings } = supply;
  const missedCount = useMissedSinceCount(count).data ?? 0;
  const usedText = formatAmount(usedQuantity, settings.unit);

  return (
    <Section
      title={t('ledger.title')}
      footnote={
        missedCount > 0
          ? t('ledger.missed', { count: missedCount, value: formatCount(missedCount) })
          : undefined
      }
    >
      <Card>
        <ListRow
          title={t('ledger.count')}
          description={formatRelativeDateTime(count.countedAt, today)}
          value={formatAmount(count.quantity, count.unit)}
          valueTone="primary"
        />
        {refills.map(({ id, medicationId, countedAt, quantity, unit }) => (
          <ListRow
            key={id}
            title={t('ledger.refill')}
            description={formatRelativeDateTime(countedAt, today)}
            value={t('ledger.added', { quantity: formatAmount(quantity, unit) })}
            valueTone="success"
            onPress={() =>
              navigation.navigate('SupplyEntrySheet', {
                medicationId,
                kind: 'refill',
                refillId: id,
              })
            }
          />
        ))}
        <ListRow
          title={t('ledger.used')}
          value={usedQuantity > 0 ? t('ledger.subtracted', { quantity: usedText }) : t('none')}
          valueTone="primary"
        />
      </Card>
    </Section>
  );
}
