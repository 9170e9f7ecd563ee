import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../shared/ui/TextField';
import { ErrorAnchor } from '../inputs/ErrorAnchor';

type ServerAddressFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  onSubmit(): void;
};

export function ServerAddressField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmit,
}: ServerAddressFieldProps<Values, Output>) {
  const { t } = useTranslation('sync');
  const { field, fieldState } = useController({ control, name });
  return (
    <ErrorAnchor isInvalid={fieldState.invalid}>
      <TextField
        ref={field.ref}
        label={t('server.title')}
        placeholder={t('server.placeholder')}
        hint={t('server.hint')}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={onSubmit}
        keyboardType="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
    </ErrorAnchor>
  );
}
