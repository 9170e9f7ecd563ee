import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { reportRequestError } from '../../features/sync/reportRequestError';
import { deleteServerCopy } from '../../features/sync/syncThunks';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { Card } from '../../shared/ui/Card';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { ErrorText } from '../../shared/ui/ErrorText';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/toast/useToast';

type DialogState = { isDeleting?: boolean; error?: string };

export function DeleteServerCopyCard() {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const [dialog, setDialog] = useState<DialogState | null>(null);

  async function confirmDeletion() {
    setDialog({ isDeleting: true });
    try {
      await dispatch(deleteServerCopy());
      setDialog(null);
      showToast({ message: t('delete.done'), tone: 'success' });
    } catch (error) {
      setDialog({ error: reportRequestError(logger, 'delete server copy', error) });
    }
  }

  return (
    <>
      <Card>
        <ListRow
          icon={Trash}
          tone="error"
          title={t('delete.row')}
          hasChevron={false}
          onPress={() => setDialog({})}
        />
      </Card>
      <ConfirmDialog
        isVisible={dialog !== null}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={dialog?.isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setDialog(null)}
      >
        <ErrorText message={dialog?.error} />
      </ConfirmDialog>
    </>
  );
}
