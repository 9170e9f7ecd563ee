import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a card whose rows have an avatar and two lines. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} leading={<Skeleton width={40} height={40} />} style={styles.row}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} />
            <Skeleton width="36%" height={10} style={styles.secondLine} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  secondLine: { marginTop: spacing.sm },
});
