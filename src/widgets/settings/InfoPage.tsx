import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';

type InfoPageProps = PropsWithChildren<{
  title: string;
  headline: string;
  illustration: ComponentProps<typeof EmptyState>['illustration'];
}>;

/** A screen of reading matter: an illustration and a headline above a card of points. */
export function InfoPage({ title, headline, illustration, children }: InfoPageProps) {
  return (
    <StackScreen title={title}>
      <View>
        <EmptyState illustration={illustration} title={headline} />
      </View>
      <Card variant="content" style={styles.card}>
        {children}
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});
