import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { MEDICATION_LIMITS } from '../../features/medications/medicationSchema';
import { durations } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { TextField } from '../../shared/ui/TextField';
import { useEditor } from '../../widgets/editor/EditorContext';

export function NotesSheet() {
  const { t } = useTranslation(['editor', 'common']);
  const sheet = useSheet();
  const { draft, errors, updateDraft, validateFields } = useEditor();
  const inputRef = useRef<TextInput>(null);

  // `autoFocus` would focus the input while the sheet is still off screen.
  useEffect(() => {
    if (sheet.isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), durations.slow);
    return () => clearTimeout(timer);
  }, [sheet.isClosing]);

  function changeNotes(notes: string) {
    updateDraft({ notes });
    validateFields(['notes']);
  }

  return (
    <Sheet controller={sheet} title={t('notes.label')}>
      <TextField
        ref={inputRef}
        label={t('notes.field')}
        placeholder={t('notes.placeholder')}
        value={draft.notes}
        hint={t('notes.length', {
          length: draft.notes.trim().length,
          max: MEDICATION_LIMITS.maxNotesLength,
        })}
        error={errors.notes?.message}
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
