import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  REPEAT_MINUTE_OPTIONS,
  type Schedule,
  SCHEDULE_LIMITS,
} from '../../features/schedules/scheduleSchema';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Field } from '../../shared/ui/Field';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { useEditor } from '../../widgets/editor/EditorContext';

const DEFAULT_REPEAT_COUNT = 3;
const REPEAT_COUNTS = Array.from(
  { length: SCHEDULE_LIMITS.maxRepeatCount },
  (_, index) => index + 1,
);

export function RepeatSheet() {
  const { t } = useTranslation(['editor', 'common']);
  const sheet = useSheet();
  const isLargeText = useIsLargeText();
  const { draft, updateDraft } = useEditor();
  const selectedMinutes = draft.repeatMax === 0 ? null : draft.repeatMinutes;

  function selectMinutes(repeatMinutes: Schedule['repeatMinutes']) {
    const repeatMax = repeatMinutes === null ? 0 : draft.repeatMax || DEFAULT_REPEAT_COUNT;
    updateDraft({ repeatMinutes, repeatMax });
  }

  return (
    <Sheet controller={sheet} title={t('repeat.label')} subtitle={t('repeat.subtitle')}>
      <Field label={t('repeat.interval')}>
        <ChipGroup role="radiogroup" aria-label={t('repeat.interval')}>
          {[null, ...REPEAT_MINUTE_OPTIONS].map(count => (
            <Chip
              key={count}
              label={count ? t('repeat.minutes', { count }) : t('common:off')}
              accessibilityLabel={count ? t('repeat.everyMinutes', { count }) : undefined}
              isSelected={count === selectedMinutes}
              onPress={() => selectMinutes(count)}
              style={styles.wideChip}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('repeat.count')}>
        <ChipGroup role="radiogroup" aria-label={t('repeat.count')}>
          {REPEAT_COUNTS.map(count => (
            <Chip
              key={count}
              label={String(count)}
              accessibilityLabel={t('repeat.times', { count })}
              isSelected={selectedMinutes !== null && count === draft.repeatMax}
              isDisabled={selectedMinutes === null}
              onPress={() => updateDraft({ repeatMax: count })}
              style={isLargeText ? styles.wideChip : styles.chip}
            />
          ))}
        </ChipGroup>
      </Field>
      <Button label={t('common:done')} variant="tinted" onPress={sheet.close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wideChip: { minWidth: '30%', flexGrow: 1 },
  chip: { flexGrow: 1 },
});
