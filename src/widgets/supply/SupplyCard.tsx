import { useNavigation } from '@react-navigation/native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMedication } from '../../features/medications/medicationsSlice';
import { useSupplyQuery } from '../../features/supply/useSupplyStatus';
import { skipToken } from '../../shared/store/defineQuery';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { ListRow } from '../../shared/ui/ListRow';
import { Row } from '../../shared/ui/Row';
import { Section } from '../../shared/ui/Section';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { SupplyLevel } from './SupplyLevel';

function SupplyCardContent({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const isTracked = Boolean(useMedication(medicationId)?.supply);
  const { data: status, isError, retry } = useSupplyQuery(isTracked ? medicationId : skipToken);
  const openSupply = () => navigation.navigate('Supply', { medicationId });

  if (isTracked && status === undefined) {
    return isError ? <ErrorState isCompact onRetry={retry} /> : <SkeletonList rowCount={2} />;
  }
  if (status?.kind !== 'known') {
    return (
      <Card>
        <ListRow
          icon={status ? TriangleAlert : PillBottle}
          tone={status ? 'warning' : undefined}
          title={t(status ? 'countAgain' : 'card.setUp')}
          description={t(status ? 'unitChanged' : 'card.setUpDescription')}
          onPress={openSupply}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row onPress={openSupply} style={styles.levelRow}>
        <SupplyLevel supply={status} />
      </Row>
      <ListRow
        icon={Plus}
        tone="accent"
        title={t('recordRefill')}
        hasChevron={false}
        onPress={() => navigation.navigate('SupplyEntrySheet', { medicationId, kind: 'refill' })}
      />
    </Card>
  );
}

export function SupplyCard({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('supply');
  return (
    <Section title={t('title')}>
      <SupplyCardContent medicationId={medicationId} />
    </Section>
  );
}

const styles = StyleSheet.create({ levelRow: { paddingVertical: spacing.lg } });
