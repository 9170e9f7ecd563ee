import { StyleSheet } from 'react-native';

import { ErrorState } from '../../shared/ui/ErrorState';
import { Screen } from '../../shared/ui/screen/Screen';

type Props = { title: string; message: string; onRetry?(): void };

export function FatalErrorScreen(props: Props) {
  return (
    <Screen contentStyle={styles.content}>
      <ErrorState {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
