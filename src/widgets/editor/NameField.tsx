import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchDrugNames } from '../../features/drugNames/searchDrugNames';
import { findActiveDuplicate } from '../../features/medications/duplicateNames';
import { useMedications } from '../../features/medications/medicationsSlice';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Avatar } from '../../shared/ui/Avatar';
import { Banner } from '../../shared/ui/Banner';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { TextField } from '../../shared/ui/TextField';
import { useEditor } from './EditorContext';

const SUGGESTION_LIMIT = 4;

type NameFieldProps = {
  hasSuggestions: boolean;
  onType(): void;
  /** Called for the return key and for a chosen suggestion. */
  onComplete(): void;
};

export function NameField({ hasSuggestions, onType, onComplete }: NameFieldProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { id, baseline, draft, errors, medication, updateDraft, validateFields } = useEditor();
  const medications = useMedications();
  const isNewActiveName = !medication || (medication.active && draft.name !== medication.name);
  const duplicate = isNewActiveName && findActiveDuplicate(medications, { id, name: draft.name });
  const suggestions = hasSuggestions
    ? searchDrugNames(draft.name, SUGGESTION_LIMIT).filter(name => name !== draft.name)
    : [];

  function changeName(name: string) {
    updateDraft({ name });
    onType();
    if (name.trim()) {
      validateFields(['name']);
    }
  }

  function selectSuggestion(name: string) {
    updateDraft({ name });
    onComplete();
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        value={draft.name}
        error={errors.name?.message}
        autoFocus={baseline.name === ''}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={onComplete}
        trailing={
          draft.name.trim() && !isLargeText ? <Avatar id={id} name={draft.name} size={32} /> : null
        }
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('name.suggestion', { name })}
              onPress={() => selectSuggestion(name)}
              style={styles.suggestion}
            />
          ))}
        </ChipGroup>
      )}
      {duplicate && <Banner message={t('name.duplicate', { name: duplicate.name })} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.sm },
  suggestion: { backgroundColor: colors.accentTint },
}));
