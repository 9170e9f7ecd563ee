import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { takeDose, undoDoses } from '../../features/doses/doseThunks';
import { dismissDoseQuestion } from '../../features/doses/earlierDoseQuestions';
import { getEarlier } from '../../shared/datetime/localDate';
import { useNow } from '../../shared/store/clockSlice';
import { useDoseFeedback } from '../doses/useDoseFeedback';
import { waitForDoubleTapTimeout } from '../doses/waitForDoubleTapTimeout';
import { DoseQuestion } from './DoseQuestion';

/** Asks about `doses` one at a time. */
export function DoseQuestions({ doses }: { doses: readonly DoseEvent[] }) {
  const { t } = useTranslation('doses');
  const now = useNow();
  const { saveChange, showUndoToast } = useDoseFeedback();
  // An answered question stays briefly, so that a double tap cannot answer the next one.
  const [answeredDose, setAnsweredDose] = useState<DoseEvent | null>(null);
  const dose = answeredDose ?? doses[0];
  if (!dose) {
    return null;
  }

  const saveAnswer = async (isTaken: boolean, name: string) => {
    setAnsweredDose(dose);
    const takenAt = getEarlier(dose.scheduledAt, now.dateTime);
    const [changedIds] = await Promise.all([
      isTaken ? saveChange(takeDose(dose.id, takenAt)) : saveChange(dismissDoseQuestion(dose)),
      waitForDoubleTapTimeout(),
    ]);
    setAnsweredDose(null);
    if (changedIds && changedIds.length > 0) {
      showUndoToast(t('toast.taken', { name }), undoDoses(changedIds));
    }
  };

  return <DoseQuestion dose={dose} isDisabled={answeredDose !== null} onAnswer={saveAnswer} />;
}
