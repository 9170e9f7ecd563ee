import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import type { Medication } from '../../features/medications/medicationSchema';
import { useMedications } from '../../features/medications/medicationsSlice';
import { archiveMedication } from '../../features/medications/medicationThunks';
import { describeAmount, describeSchedule } from '../../features/schedules/describeSchedule';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useNow } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { OptionRow } from '../../shared/ui/OptionRow';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { useToast } from '../../shared/ui/toast/useToast';
import { useSyncActions } from '../../widgets/sync/useSyncActions';

export function ArchiveDuplicateScreen({ route }: ScreenProps<'ArchiveDuplicate'>) {
  const { t } = useTranslation('sync', { keyPrefix: 'duplicates' });
  const sheet = useSheet();
  const formatter = useFormatter();
  const now = useNow();
  const { showToast } = useToast();
  const { saveChange } = useSyncActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const medications = useMedications().filter(({ id }) => route.params.medicationIds.includes(id));
  const selected = medications.find(({ id }) => id === selectedId);
  // Another device can archive one meanwhile. Archiving the other too would silence both.
  const canArchive = selected && medications.some(({ id, active }) => active && id !== selectedId);

  function describeMedication({ schedule, createdAt }: Medication): string {
    const addedOn = getDatePart(toLocalDateTime(createdAt, now.timeZone));
    return [
      describeSchedule(schedule.rule, now.date, formatter),
      t('added', { date: formatter.formatRelativeDate(addedOn, now.date, true) }),
    ].join('\n');
  }

  async function archiveSelected() {
    if (selected && (await saveChange(archiveMedication(selected.id)))) {
      sheet.close();
      showToast({ message: t('archived', { name: selected.name }), tone: 'success' });
    }
  }

  return (
    <Sheet controller={sheet} title={t('sheetTitle')} subtitle={t('sheetMessage')} isFullWidth>
      <View role="radiogroup" aria-label={t('sheetTitle')}>
        {medications.map(medication => (
          <OptionRow
            key={medication.id}
            title={t('option', {
              name: medication.name,
              amount: describeAmount(medication.schedule.rule, now.date, formatter),
            })}
            description={describeMedication(medication)}
            isSelected={medication.id === selectedId}
            isDisabled={!medication.active}
            onPress={() => setSelectedId(medication.id)}
          />
        ))}
      </View>
      <Button
        label={t('archive')}
        isDisabled={!canArchive}
        onPress={archiveSelected}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
