import { useTranslation } from 'react-i18next';

import { describeDaysAndDates, describePhases } from '../../features/editor/describeDraft';
import { supportsTimeAmounts } from '../../features/editor/medicationDraft';
import { useFormatter } from '../../features/localization/useFormatter';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { TimeAmountsRow } from './TimeAmountsRow';
import { TimesRow } from './TimesRow';
import { useEditorNavigation } from './useEditorNavigation';

export function ScheduleCard() {
  const { t } = useTranslation('editor');
  const navigation = useEditorNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { draft, errors, rule } = useEditor();
  const daysError = errors.weekdays ?? errors.intervalDays ?? errors.startDate ?? errors.endDate;
  const cycleError = errors.activeDays ?? errors.pauseDays;
  const canVaryAmount =
    supportsTimeAmounts(draft.type) && (draft.times.length > 1 || draft.hasTimeAmounts);

  return (
    <Card>
      <ErrorAnchor isInvalid={Boolean(daysError ?? cycleError)}>
        <LabelValueRow
          label={t('schedule.label')}
          value={
            rule ? describeDaysAndDates(rule, today, formatter) : t(`schedule.types.${draft.type}`)
          }
          error={(daysError ?? cycleError)?.message}
          onPress={() => navigation.navigate(cycleError ? 'EditorCycle' : 'EditorSchedule')}
        />
      </ErrorAnchor>
      {draft.type === 'phased' && (
        <ErrorAnchor isInvalid={Boolean(errors.phases)}>
          <LabelValueRow
            label={t('phases.perDose')}
            value={describePhases(draft, formatter)}
            placeholder={t('phases.empty')}
            valueLineLimit={4}
            error={errors.phases && t('phases.incomplete')}
            onPress={() => navigation.navigate('EditorPhases')}
          />
        </ErrorAnchor>
      )}
      {draft.type !== 'asNeeded' && <TimesRow />}
      {canVaryAmount && <TimeAmountsRow />}
    </Card>
  );
}
