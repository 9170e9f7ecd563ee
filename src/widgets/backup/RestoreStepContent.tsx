import { useTranslation } from 'react-i18next';

import { MAX_BACKUP_MEGABYTES } from '../../features/backup/backupFormat';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { DuplicateNameBanner } from '../medications/DuplicateNameBanner';
import { BackupContents } from './BackupContents';
import type { RestoreStep } from './useRestoreFlow';

function RejectedFile({ fileName, error }: Extract<RestoreStep, { name: 'rejected' }>) {
  const { t } = useTranslation('backup');
  const title = t(`errors.${error.code}.title`);
  const cause = t(`errors.${error.code}.message`, {
    name: fileName,
    path: error.path.split('.').join(' › '),
    maxSize: MAX_BACKUP_MEGABYTES,
  });
  useAnnouncement(title);
  return <ErrorState title={title} message={t('errors.unchanged', { cause })} />;
}

function RestoreResult({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation('backup');
  const title = t(hasChanges ? 'restore.doneTitle' : 'restore.unchangedTitle');
  useAnnouncement(title);
  return (
    <>
      <EmptyState
        illustration="allDone"
        title={title}
        message={t(hasChanges ? 'restore.doneMessage' : 'restore.unchangedMessage')}
      />
      <DuplicateNameBanner />
    </>
  );
}

export function RestoreStepContent({ step }: { step: RestoreStep }) {
  const { t } = useTranslation('backup');
  switch (step.name) {
    case 'choose':
      return (
        <EmptyState
          illustration="archive"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
      );
    case 'rejected':
      return <RejectedFile {...step} />;
    case 'review':
      return <BackupContents fileName={step.fileName} backup={step.backup} />;
    case 'done':
      return <RestoreResult hasChanges={step.hasChanges} />;
  }
}
