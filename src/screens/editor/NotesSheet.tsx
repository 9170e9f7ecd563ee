import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MEDICATION_LIMITS } from '../../features/medications/medicationSchema';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { TextField } from '../../shared/ui/TextField';
import { useEditor } from '../../widgets/editor/EditorContext';

export function NotesSheet() {
  const { t } = useTranslation(['editor', 'common']);
  const sheet = useSheet();
  const { draft, errors, updateDraft, validateFields } = useEditor();

  function changeNotes(notes: string) {
    updateDraft({ notes });
    validateFields(['notes']);
  }

  return (
    <Sheet controller={sheet} title={t('notes.label')}>
      <TextField
        label={t('notes.field')}
        placeholder={t('notes.placeholder')}
        value={draft.notes}
        hint={t('notes.length', {
          length: draft.notes.trim().length,
          max: MEDICATION_LIMITS.maxNotesLength,
        })}
        error={errors.notes?.message}
        autoFocus
        multiline
        onChangeText={changeNotes}
        inputStyle={styles.input}
      />
      <Button label={t('common:done')} variant="tinted" onPress={sheet.close} />
    </Sheet>
  );
}

// The limit keeps the error and Done above the keyboard when long text is pasted.
const styles = StyleSheet.create({ input: { maxHeight: 160 } });
