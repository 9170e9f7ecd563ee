import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeCycleLengths } from '../../features/editor/draftEdits';
import { getCycleDay, getCycleStart } from '../../features/editor/planDates';
import { SCHEDULE_LIMITS } from '../../features/schedules/scheduleSchema';
import { useToday } from '../../shared/store/clockSlice';
import { Card } from '../../shared/ui/Card';
import { Field } from '../../shared/ui/Field';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { SplitRow } from '../../shared/ui/SplitRow';
import { Stepper } from '../../shared/ui/Stepper';
import { CycleChart } from '../../widgets/editor/CycleChart';
import { useEditor } from '../../widgets/editor/EditorContext';
import { ErrorAnchor } from '../../widgets/inputs/ErrorAnchor';
import { StartDateField } from '../../widgets/editor/StartDateField';
import { SubformScreen } from '../../widgets/editor/SubformScreen';

const PAUSE_KINDS = ['pause', 'placebo'] as const;

export function CycleScreen() {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { baseline, draft, updateDraft } = useEditor();
  const { pauseKind, startDate } = draft;
  // The stepper for today stays mounted while a length is being retyped.
  const activeDays = draft.activeDays ?? baseline.activeDays ?? 1;
  const pauseDays = draft.pauseDays ?? baseline.pauseDays ?? 1;
  const cycle = { activeDays, pauseDays, pauseKind };
  const cycleDay = getCycleDay(cycle, startDate, today);
  const [startDateAtInvalidDay, setStartDateAtInvalidDay] = useState<string | null>(null);
  const isDayInvalid = startDateAtInvalidDay === startDate;

  function changeCycleDay(day: number | null) {
    setStartDateAtInvalidDay(day === null ? startDate : null);
    if (day !== null) {
      updateDraft({ startDate: getCycleStart(today, day) });
    }
  }

  return (
    <SubformScreen
      title={t('schedule.types.cycle')}
      fields={['activeDays', 'pauseDays', 'startDate']}
      hasLocalError={isDayInvalid}
    >
      <Card variant="form">
        <ErrorAnchor isInvalid={draft.activeDays === null || draft.pauseDays === null}>
          <SplitRow>
            <Stepper
              label={t('cycle.activeDays')}
              value={draft.activeDays}
              min={1}
              max={SCHEDULE_LIMITS.maxCycleDays}
              onChange={value =>
                updateDraft(changeCycleLengths(draft, baseline, { activeDays: value }, today))
              }
            />
            <Stepper
              label={t(`cycle.pauseDays.${pauseKind}`)}
              value={draft.pauseDays}
              min={1}
              max={SCHEDULE_LIMITS.maxCycleDays}
              onChange={value =>
                updateDraft(changeCycleLengths(draft, baseline, { pauseDays: value }, today))
              }
            />
          </SplitRow>
        </ErrorAnchor>
        <Field label={t('cycle.pauseKind')} hint={t(`cycle.kindHints.${pauseKind}`)}>
          <SegmentedControl
            accessibilityLabel={t('cycle.pauseKind')}
            options={PAUSE_KINDS.map(value => ({ value, label: t(`cycle.kinds.${value}`) }))}
            value={pauseKind}
            onChange={value => updateDraft({ pauseKind: value })}
          />
        </Field>
        <ErrorAnchor isInvalid={isDayInvalid}>
          <SplitRow>
            {cycleDay !== null && (
              <Stepper
                label={t('cycle.today')}
                value={isDayInvalid ? null : cycleDay}
                min={1}
                max={activeDays + pauseDays}
                onChange={changeCycleDay}
              />
            )}
            <StartDateField />
          </SplitRow>
        </ErrorAnchor>
      </Card>
      {draft.activeDays !== null && draft.pauseDays !== null && (
        <CycleChart cycle={cycle} startDate={startDate} />
      )}
    </SubformScreen>
  );
}
