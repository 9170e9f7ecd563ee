import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECOVERY_CODE_LENGTH } from '../../features/sync/recoveryCode';
import { reportRequestError } from '../../features/sync/reportRequestError';
import { joinFormSchema } from '../../features/sync/syncFormSchemas';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { joinStore } from '../../features/sync/syncThunks';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { Text } from '../../shared/ui/Text';
import { TextField } from '../../shared/ui/TextField';
import { ErrorAnchor } from '../../widgets/inputs/ErrorAnchor';
import { FormScreen } from '../../widgets/inputs/FormScreen';
import { JoinSyncProgress } from '../../widgets/sync/JoinSyncProgress';
import { ServerAddressField } from '../../widgets/sync/ServerAddressField';

export function JoinSyncScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const { logger } = useServices();
  const { summary } = useSyncStatus();
  const [isJoined, setIsJoined] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: '', serverUrl: summary?.serverUrl ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submit = handleSubmit(async ({ secret, serverUrl }) => {
    try {
      const result = await dispatch(joinStore(secret, serverUrl));
      if (result === 'joined') {
        setIsJoined(true);
      } else {
        setError('code', { message: t(`join.errors.${result}`) }, { shouldFocus: true });
      }
    } catch (error) {
      const message = reportRequestError(logger, 'join store', error);
      setError('serverUrl', { message }, { shouldFocus: true });
    }
  });

  if (isJoined) {
    return (
      <StackScreen title={t('title')}>
        <JoinSyncProgress />
      </StackScreen>
    );
  }

  const footer = (
    <Button label={t('join.submit')} isLoading={formState.isSubmitting} onPress={submit} />
  );
  return (
    <FormScreen title={t('join.title')} footer={footer} submitCount={formState.submitCount}>
      <Text tone="secondary" style={styles.message}>
        {t('join.message')}
      </Text>
      <Section footnote={t(summary?.connectionId ? 'join.replace' : 'join.merge')}>
        <Card variant="form">
          <ErrorAnchor isInvalid={fieldState.invalid}>
            <TextField
              ref={field.ref}
              label={t('code.title')}
              hint={t('join.codeHint', { count: RECOVERY_CODE_LENGTH })}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              multiline
              submitBehavior="blurAndSubmit"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              returnKeyType="done"
              inputStyle={[styles.code, isLargeText && styles.largeCode]}
            />
          </ErrorAnchor>
          <ServerAddressField control={control} name="serverUrl" onSubmit={submit} />
        </Card>
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.inset },
  code: { minHeight: 80, letterSpacing: 1 },
  largeCode: { minHeight: 216 },
});
