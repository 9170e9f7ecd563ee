import { useTranslation } from 'react-i18next';

import {
  fixReminderProblem,
  type ReminderProblem,
} from '../../features/reminders/reminderProblems';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { useToast } from '../../shared/ui/toast/useToast';
import type { LabeledAction } from '../../shared/ui/usePressGuard';

/** Returns a function that builds the button action for a problem. */
export function useFixProblem(): (problem: ReminderProblem) => LabeledAction {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();

  return problem => ({
    label: t(`problem.${problem}.action`),
    onPress: () =>
      dispatch(fixReminderProblem(problem)).catch(error => {
        logger.logError('fix reminder problem', error);
        showToast({ message: t('problem.fixFailed'), tone: 'error' });
      }),
  });
}
