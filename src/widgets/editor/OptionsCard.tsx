import { useTranslation } from 'react-i18next';

import { describeSound } from '../../features/reminders/describeSound';
import { describeRepeat } from '../../features/schedules/describeSchedule';
import { useSetting } from '../../features/settings/settingsSlice';
import { Card } from '../../shared/ui/Card';
import { LabelValueRow } from '../../shared/ui/LabelValueRow';
import { PlusBadge } from '../../shared/ui/PlusBadge';
import { SwitchIndicator } from '../../shared/ui/SwitchIndicator';
import { useRequirePlus } from '../billing/useRequirePlus';
import { useEditor } from './EditorContext';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useEditorNavigation } from './useEditorNavigation';

export function OptionsCard({ isPlanReadOnly }: { isPlanReadOnly: boolean }) {
  const { t } = useTranslation('editor');
  const navigation = useEditorNavigation();
  const requirePlus = useRequirePlus();
  const plus = useSetting('plus');
  const { draft, errors, medication, updateDraft } = useEditor();
  const hasReminders = draft.type !== 'asNeeded';
  const isWordingLocked = !plus && !draft.privateWording && !medication?.privateWording;
  // A refill reminder names the medication too, even one that is taken as needed.
  const hasWording = hasReminders || Boolean(medication?.supply) || medication?.privateWording;

  function togglePrivateWording() {
    const toggle = () => updateDraft({ privateWording: !draft.privateWording });
    return isWordingLocked ? requirePlus('privateWording', toggle) : toggle();
  }

  return (
    <Card>
      {hasReminders && !isPlanReadOnly && (
        <LabelValueRow
          label={t('repeat.label')}
          value={describeRepeat(draft)}
          onPress={() => navigation.navigate('EditorRepeat')}
        />
      )}
      {hasReminders && (
        <LabelValueRow
          label={t('sound')}
          value={describeSound(draft.sound)}
          onPress={() => navigation.navigate('EditorSound')}
        />
      )}
      {hasWording && (
        <LabelValueRow
          label={t('privateWording.label')}
          value={t('privateWording.description')}
          role="switch"
          aria-checked={draft.privateWording}
          hasChevron={false}
          trailing={isWordingLocked ? <PlusBadge /> : undefined}
          indicator={isWordingLocked ? undefined : <SwitchIndicator isOn={draft.privateWording} />}
          onPress={togglePrivateWording}
        />
      )}
      <ErrorAnchor isInvalid={Boolean(errors.notes)}>
        <LabelValueRow
          label={t('notes.label')}
          value={draft.notes.trim()}
          placeholder={t('notes.empty')}
          valueLineLimit={3}
          error={errors.notes?.message}
          onPress={() => navigation.navigate('EditorNotes')}
        />
      </ErrorAnchor>
      {medication?.active && (
        <LabelValueRow
          label={t('supply.label')}
          value={t(medication.supply ? 'supply.on' : 'supply.off')}
          onPress={() => navigation.navigate('Supply', { medicationId: medication.id })}
        />
      )}
    </Card>
  );
}
