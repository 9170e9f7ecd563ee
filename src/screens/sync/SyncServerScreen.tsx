import { zodResolver } from '@hookform/resolvers/zod';
import FileDown from 'lucide-react-native/icons/file-down';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reportRequestError } from '../../features/sync/reportRequestError';
import { serverFormSchema } from '../../features/sync/syncFormSchemas';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { changeServer, enableSync } from '../../features/sync/syncThunks';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { Text } from '../../shared/ui/Text';
import { FormScreen } from '../../widgets/inputs/FormScreen';
import { ServerAddressField } from '../../widgets/sync/ServerAddressField';

export function SyncServerScreen({ navigation, route }: ScreenProps<'SyncServer'>) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { turnsOnSync } = route.params;
  const currentUrl = useSyncStatus().summary?.serverUrl;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: { serverUrl: currentUrl ?? '' },
  });

  const submit = handleSubmit(async ({ serverUrl }) => {
    try {
      await dispatch(changeServer(serverUrl));
      if (turnsOnSync) {
        await dispatch(enableSync());
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setError('serverUrl', { message: reportRequestError(logger, 'change sync server', error) });
    }
  });

  const label = turnsOnSync ? t('turnOn') : t('common:save');
  return (
    <FormScreen
      submitCount={formState.submitCount}
      title={t('server.title')}
      footer={<Button label={label} isLoading={formState.isSubmitting} onPress={submit} />}
    >
      <Text tone="secondary" style={styles.message}>
        {t(currentUrl ? 'server.change' : 'server.missing')}
      </Text>
      <Card variant="form">
        <ServerAddressField control={control} name="serverUrl" onSubmit={submit} />
      </Card>
      {!currentUrl && (
        <Section title={t('server.noServerTitle')}>
          <Card>
            <ListRow
              icon={FileDown}
              title={t('server.backup')}
              description={t('server.backupDescription')}
              onPress={() => navigation.navigate('Backup')}
            />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.inset } });
