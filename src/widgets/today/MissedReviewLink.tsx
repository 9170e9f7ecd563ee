import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMissedCount } from '../../features/history/useMissedCount';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

/** Leads to Missed review when only earlier days have missed doses. */
export const MissedReviewLink = memo(function MissedReviewLinkView() {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const count = useMissedCount();
  if (!count) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon={History}
        title={t('review.label', { count })}
        description={t('review.description')}
        onPress={() => navigation.navigate('MissedReview')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
