import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeSound } from '../../features/reminders/describeSound';
import { useSetting } from '../../features/settings/settingsSlice';
import { useServices } from '../../shared/services/ServicesContext';
import { FREE_SOUND_IDS, SOUND_IDS, type SoundId } from '../../shared/sounds/soundIds';
import { spacing } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { OptionRow } from '../../shared/ui/OptionRow';
import { PlusBadge } from '../../shared/ui/PlusBadge';
import { useRequirePlus } from '../billing/useRequirePlus';

type SoundListProps = {
  value: SoundId;
  onChange(sound: SoundId): unknown;
  /** A paid sound that stays selectable without Plus, because it is already in use. */
  keptSound?: SoundId;
};

/** A card of all sounds. Each can be played, also one that needs Plus to be selected. */
export function SoundList({ value, onChange, keptSound }: SoundListProps) {
  const { t } = useTranslation('reminders');
  const { soundPlayer } = useServices();
  const hasPlus = useSetting('plus');
  const requirePlus = useRequirePlus();

  useEffect(() => () => soundPlayer.stop(), [soundPlayer]);

  function selectSound(sound: SoundId) {
    soundPlayer.play(sound);
    return onChange(sound);
  }

  return (
    <Card role="radiogroup" aria-label={t('sound.listLabel')}>
      {SOUND_IDS.map(sound => {
        const name = describeSound(sound);
        const isLocked = !hasPlus && !FREE_SOUND_IDS.includes(sound) && sound !== keptSound;
        return (
          <View key={sound} style={styles.row}>
            <OptionRow
              title={name}
              accessibilityLabel={isLocked ? t('sound.lockedLabel', { sound: name }) : name}
              isSelected={sound === value}
              trailing={isLocked ? <PlusBadge /> : undefined}
              onPress={() =>
                isLocked ? requirePlus('sounds', () => onChange(sound)) : selectSound(sound)
              }
              style={styles.option}
            />
            <IconButton
              icon={Volume2}
              tone="accent"
              accessibilityLabel={t('sound.play', { sound: name })}
              onPress={() => soundPlayer.play(sound)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  option: { flex: 1, paddingRight: spacing.xs },
});
