import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { preserveStoredRule } from '../../features/editor/draftSchema';
import { saveMedicationEdit } from '../../features/editor/saveMedicationEdit';
import { useRecentDoseEvents } from '../../features/editor/recentDoseEvents';
import { shouldAskForStart, type StartsOn } from '../../features/editor/startChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import { PlusRequiredError } from '../../features/medications/freeTier';
import type { Medication, MedicationInput } from '../../features/medications/medicationSchema';
import { createMedication } from '../../features/medications/saveMedication';
import { readClock } from '../../shared/datetime/clockReading';
import { useServices } from '../../shared/services/ServicesContext';
import { skipToken } from '../../shared/store/defineQuery';
import { useAppDispatch } from '../../shared/store/thunk';
import { useToast } from '../../shared/ui/toast/useToast';
import { useRequirePlus } from '../billing/useRequirePlus';
import type { DraftForm } from './useDraftForm';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export type SaveRequest = {
  /** Undefined until the user has chosen. */
  startsOn?: StartsOn;
  onStartChoiceRequired?(): void;
};

/** Updates `medication`, or creates a medication with `newId` when it is undefined. */
export function useSaveDraft(form: DraftForm, medication: Medication | undefined, newId: string) {
  const { t } = useTranslation('editor');
  const { clock, logger } = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const requirePlus = useRequirePlus();
  const { showToast } = useToast();
  const events = useRecentDoseEvents(medication?.id ?? skipToken).data ?? [];
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  // Stays set after a successful write, because Save can be pressed while the screen slides out.
  const isWriteStartedRef = useRef(false);

  async function writeInput(input: MedicationInput, startsOn: StartsOn) {
    if (isWriteStartedRef.current) {
      return;
    }
    isWriteStartedRef.current = true;
    setSaveStatus('saving');
    try {
      await dispatch(
        medication
          ? saveMedicationEdit(medication, input, startsOn)
          : createMedication(newId, input),
      );
      setSaveStatus('saved');
      showToast({
        message: medication ? t('saved') : t('added', { name: input.name }),
        tone: 'success',
      });
    } catch (error) {
      isWriteStartedRef.current = false;
      throw error;
    }
  }

  function reportFailure(error: unknown) {
    logger.logError('save medication', error);
    setSaveStatus('failed');
  }

  async function saveInput(input: MedicationInput, request: SaveRequest) {
    const rule = preserveStoredRule(input.rule, medication?.schedule.rule, formatter);
    const { startsOn } = request;
    const now = readClock(clock).dateTime;
    const change = medication && { medication, events, rule, now };
    if (startsOn === undefined && change && shouldAskForStart(change)) {
      request.onStartChoiceRequired?.();
      return;
    }
    const write = () => writeInput({ ...input, rule }, startsOn ?? null);
    try {
      await write();
    } catch (error) {
      if (error instanceof PlusRequiredError) {
        setSaveStatus('idle');
        requirePlus(error.feature, () => write().catch(reportFailure));
      } else {
        reportFailure(error);
      }
    }
  }

  return {
    saveStatus,
    saveDraft: (request: SaveRequest) => form.handleSubmit(input => saveInput(input, request))(),
  };
}
