import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { PressHandler } from './usePressGuard';

type ErrorStateProps = PropsWithChildren<{
  title?: string;
  message?: string;
  onRetry?: PressHandler;
  isCompact?: boolean;
}>;

export function ErrorState({ title, message, onRetry, ...props }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      {...props}
      illustration="error"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
