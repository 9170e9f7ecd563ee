import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Tag } from '../../shared/ui/Tag';
import type { MedicationTag } from './useMedicationTags';

export function MedicationTags({ tags }: { tags: readonly MedicationTag[] }) {
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
