import { useTranslation } from 'react-i18next';

import { useEditor } from '../../widgets/editor/EditorContext';
import { SubformScreen } from '../../widgets/editor/SubformScreen';
import { SoundList } from '../../widgets/reminders/SoundList';

export function SoundScreen() {
  const { t } = useTranslation('editor');
  const { draft, medication, updateDraft } = useEditor();

  return (
    <SubformScreen title={t('sound')} fields={['sound']}>
      <SoundList
        value={draft.sound}
        keptSound={medication?.sound}
        onChange={sound => updateDraft({ sound })}
      />
    </SubformScreen>
  );
}
