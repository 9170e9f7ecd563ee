import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useLoggedEventCount } from '../../features/history/historyQueries';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import type { PressHandler } from '../../shared/ui/usePressGuard';

type DeleteMedicationDialogProps = {
  medication: Medication;
  onDelete: PressHandler;
  onArchive: PressHandler;
  onCancel(): void;
};

/** Deleting is possible only once the number of log entries that it removes is on screen. */
export function DeleteMedicationDialog(props: DeleteMedicationDialogProps) {
  const { medication, onDelete, onArchive, onCancel } = props;
  const { t } = useTranslation(['medications', 'common']);
  const { formatCount } = useFormatter();
  const { data: count, isError, retry } = useLoggedEventCount(medication.id);
  const message =
    count === undefined
      ? t('delete.counting')
      : t('delete.message', { count, value: formatCount(count) });

  return (
    <ConfirmDialog
      isVisible
      icon={Trash}
      isDestructive={!isError}
      isLoading={count === undefined && !isError}
      title={t('delete.title', { name: medication.name })}
      message={isError ? t('delete.countFailed') : message}
      confirmLabel={t(isError ? 'common:retry' : 'delete.confirm')}
      onConfirm={isError ? retry : onDelete}
      onCancel={onCancel}
    >
      {medication.active && (
        <Button variant="tinted" label={t('delete.archiveInstead')} onPress={onArchive} />
      )}
    </ConfirmDialog>
  );
}
