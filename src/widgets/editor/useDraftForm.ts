import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { type FieldPath, useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { createDraftSchema } from '../../features/editor/draftSchema';
import {
  createDraft,
  type DraftField,
  listChangedFields,
  type MedicationDraft,
  rebaseDraft,
  toDraft,
} from '../../features/editor/medicationDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { selectSettings } from '../../features/settings/settingsSlice';
import { useToday } from '../../shared/store/clockSlice';

/** The form state. When `medication` changes, the fields that the user has not edited follow it. */
export function useDraftForm(medication: Medication | undefined) {
  const formatter = useFormatter();
  const today = useToday();
  const settings = useSelector(selectSettings);
  const [baseline, setBaseline] = useState(() =>
    medication ? toDraft(medication, formatter) : createDraft(today, settings),
  );
  const [isRebased, setIsRebased] = useState(false);
  const resolver = useMemo(() => zodResolver(createDraftSchema(formatter)), [formatter]);
  const { formState, getValues, handleSubmit, reset, setValue, trigger, watch } = useForm({
    defaultValues: baseline,
    resolver,
  });
  const { errors, submitCount } = formState;
  const draft = watch();

  useEffect(() => {
    const nextBaseline = medication && toDraft(medication, formatter);
    if (nextBaseline && listChangedFields(baseline, nextBaseline).length > 0) {
      reset(rebaseDraft(getValues(), baseline, nextBaseline));
      setBaseline(nextBaseline);
      setIsRebased(true);
    }
  }, [baseline, formatter, getValues, medication, reset]);

  function updateDraft(changes: Partial<MedicationDraft>) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as DraftField, value);
    }
    // A change can resolve another field's error, as a start date does for the end date.
    const invalidFields = Object.keys(errors) as DraftField[];
    if (invalidFields.length > 0) {
      trigger(invalidFields);
    }
  }

  return {
    draft,
    baseline,
    errors,
    submitCount,
    isRebased,
    changedFields: listChangedFields(baseline, draft),
    handleSubmit,
    updateDraft,
    validateFields: (fields: readonly FieldPath<MedicationDraft>[]) => trigger(fields),
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
