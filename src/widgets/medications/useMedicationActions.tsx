import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlusRequiredError } from '../../features/medications/freeTier';
import type { Medication } from '../../features/medications/medicationSchema';
import { useMedication } from '../../features/medications/medicationsSlice';
import {
  archiveMedication,
  deleteMedication,
  unarchiveMedication,
} from '../../features/medications/medicationThunks';
import { useServices } from '../../shared/services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import type { SwipeAction } from '../../shared/ui/SwipeableRow';
import { useToast } from '../../shared/ui/toast/useToast';
import { useRequirePlus } from '../billing/useRequirePlus';
import { DeleteMedicationDialog } from './DeleteMedicationDialog';

export type MedicationAction = SwipeAction & { description: string };

/** Archive, unarchive and delete, for the list and the detail screen. Render `dialog`. */
export function useMedicationActions(onDeleted?: () => void) {
  const { t } = useTranslation(['medications', 'common']);
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const requirePlus = useRequirePlus();
  const [request, setRequest] = useState<{ kind: 'archive' | 'delete'; id: string } | null>(null);
  const target = useMedication(request?.id);
  const closeDialog = () => setRequest(null);

  /** Resolves whether `change` was saved. `canOfferPlus` is false for the retry after a purchase. */
  async function saveChange(change: AppThunk, message: string, canOfferPlus = true) {
    try {
      await dispatch(change);
      showToast({ message });
      return true;
    } catch (error) {
      if (error instanceof PlusRequiredError && canOfferPlus) {
        requirePlus(error.feature, () => saveChange(change, message, false));
      } else {
        logger.logError('change medication', error);
        showToast({ message: t('common:saveFailed'), tone: 'error' });
      }
      return false;
    } finally {
      closeDialog();
    }
  }

  function confirmArchive({ id, name }: Medication) {
    return saveChange(archiveMedication(id), t('archive.done', { name }));
  }

  async function confirmDelete({ id, name }: Medication) {
    if (await saveChange(deleteMedication(id), t('delete.done', { name }))) {
      onDeleted?.();
    }
  }

  function getActions({ id, name, active }: Medication): MedicationAction[] {
    const kind = active ? 'archive' : 'unarchive';
    return [
      {
        label: t(`${kind}.action`),
        description: t(`${kind}.description`),
        icon: active ? Archive : ArchiveRestore,
        onPress: active
          ? () => setRequest({ kind: 'archive', id })
          : () => saveChange(unarchiveMedication(id), t('unarchive.done', { name })),
      },
      {
        label: t('common:delete'),
        description: t('delete.description'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setRequest({ kind: 'delete', id }),
      },
    ];
  }

  const dialog =
    target &&
    (request?.kind === 'delete' ? (
      <DeleteMedicationDialog
        medication={target}
        onDelete={() => confirmDelete(target)}
        onArchive={() => confirmArchive(target)}
        onCancel={closeDialog}
      />
    ) : (
      <ConfirmDialog
        isVisible
        icon={Archive}
        title={t('archive.title', { name: target.name })}
        message={t('archive.message')}
        confirmLabel={t('archive.action')}
        onConfirm={() => confirmArchive(target)}
        onCancel={closeDialog}
      />
    ));

  return { getActions, dialog };
}
