import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Tag } from '../../shared/ui/Tag';
import type { DoseTag } from './useDoseTags';

export function DoseTags({ tags }: { tags: readonly DoseTag[] }) {
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map(({ kind, ...tag }) => (
        <Tag key={kind} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
