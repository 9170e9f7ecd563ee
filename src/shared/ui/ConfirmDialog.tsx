import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import type { PressHandler } from './usePressGuard';

type ConfirmDialogProps = Omit<DialogProps, 'onDismiss' | 'iconTone'> & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: PressHandler;
  onCancel(): void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  return (
    <Dialog {...props} iconTone={isDestructive ? 'error' : 'accent'} onDismiss={onCancel}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'gradient'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
