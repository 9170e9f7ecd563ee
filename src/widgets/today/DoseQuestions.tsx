import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { takeDose, undoDoses } from '../../features/doses/doseThunks';
import { dismissDoseQuestion } from '../../features/doses/earlierDoseQuestions';
import { getEarlier } from '../../shared/datetime/localDate';
import { useNow } from '../../shared/store/clockSlice';
import {
  DOUBLE_TAP_TIMEOUT_MS,
  isSecondTap,
  waitForDoubleTapTimeout,
} from '../../shared/ui/doubleTap';
import { useDoseFeedback } from '../doses/useDoseFeedback';
import { DoseQuestion } from './DoseQuestion';

/**
 * Keeps a question briefly after it is settled, here or by its row's check button, so that the
 * second half of a double tap reaches neither the next question nor a row that moved up.
 */
function useDisplayedDose(currentDose: DoseEvent | undefined) {
  const [dose, setDose] = useState(currentDose);
  if (!dose && currentDose) {
    setDose(currentDose);
  }
  const isStale = dose?.id !== currentDose?.id;

  useEffect(() => {
    if (!isStale) {
      return;
    }
    const timer = setTimeout(() => setDose(currentDose), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [currentDose, isStale]);

  return { dose, isStale };
}

/** Asks about `doses` one at a time. */
export function DoseQuestions({ doses }: { doses: readonly DoseEvent[] }) {
  const { t } = useTranslation('doses');
  const now = useNow();
  const { saveChange, showUndoToast } = useDoseFeedback();
  const { dose, isStale } = useDisplayedDose(doses[0]);
  if (!dose) {
    return null;
  }

  const saveAnswer = async (isTaken: boolean, name: string) => {
    if (isSecondTap()) {
      return;
    }
    const takenAt = getEarlier(dose.scheduledAt, now.dateTime);
    const [changedIds] = await Promise.all([
      isTaken ? saveChange(takeDose(dose.id, takenAt)) : saveChange(dismissDoseQuestion(dose)),
      waitForDoubleTapTimeout(),
    ]);
    if (changedIds && changedIds.length > 0) {
      showUndoToast(t('toast.taken', { name }), undoDoses(changedIds));
    }
  };

  return <DoseQuestion dose={dose} isDisabled={isStale} onAnswer={saveAnswer} />;
}
