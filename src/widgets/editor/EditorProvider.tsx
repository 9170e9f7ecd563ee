import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { preserveStoredRule, previewRule } from '../../features/editor/draftSchema';
import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { EmptyState } from '../../shared/ui/EmptyState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { EditorContext } from './EditorContext';
import { LeaveGuard } from './LeaveGuard';
import { useDraftForm } from './useDraftForm';
import { useSaveDraft } from './useSaveDraft';

type EditorProviderProps = PropsWithChildren<{ medicationId: string | undefined }>;

/** Holds the draft that the editor's screens and sheets share. */
export function EditorProvider({ medicationId, children }: EditorProviderProps) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const medication = useMedication(medicationId);
  const isDeleted = medicationId !== undefined && !medication;
  const [wasDeletedAtMount] = useState(isDeleted);
  const [newId] = useState(() => createUuid());
  const form = useDraftForm(medication);
  const saving = useSaveDraft(form, medication, newId);

  // The rule keeps its identity while other fields change, so that previews can be memoized.
  const draftRule = previewRule(form.draft, formatter);
  const [previousRule, setPreviousRule] = useState(draftRule);
  const rule = copyWithStructuralSharing(
    previousRule,
    draftRule && preserveStoredRule(draftRule, medication?.schedule.rule, formatter),
  );
  if (rule !== previousRule) {
    setPreviousRule(rule);
  }

  if (wasDeletedAtMount) {
    return (
      <StackScreen title={t('editTitle')}>
        <EmptyState illustration="archive" title={t('notices.notFound')} />
      </StackScreen>
    );
  }
  const id = medication?.id ?? newId;
  return (
    <EditorContext value={{ ...form, ...saving, id, medication, isDeleted, rule }}>
      {children}
      <LeaveGuard />
    </EditorContext>
  );
}
