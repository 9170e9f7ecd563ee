import { createContext, useContext } from 'react';

import type { Medication } from '../../features/medications/medicationSchema';
import type { ScheduleRule } from '../../features/schedules/scheduleSchema';
import type { DraftForm } from './useDraftForm';
import type { useSaveDraft } from './useSaveDraft';

type Editor = DraftForm &
  ReturnType<typeof useSaveDraft> & {
    /** The id under which the draft is saved. */
    id: string;
    /** Undefined for a new medication, and after the edited one was deleted. */
    medication: Medication | undefined;
    isDeleted: boolean;
    /** The draft's rule for previews. Null while its timing is invalid. */
    rule: ScheduleRule | null;
  };

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('useEditor was called outside EditorProvider');
  }
  return editor;
}
