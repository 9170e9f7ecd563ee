import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findSafestStart,
  previewStart,
  type ScheduleChange,
  type StartsOn,
} from '../../features/editor/startChoice';
import { useFormatter } from '../../features/localization/useFormatter';
import { addDays } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { useDateTimePicker } from '../../shared/ui/useDateTimePicker';
import { StartOption } from './StartOption';

type StartChoiceFormProps = { change: ScheduleChange; onConfirm(startsOn: StartsOn): void };

export function StartChoiceForm({ change, onConfirm }: StartChoiceFormProps) {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const { pickDate, picker } = useDateTimePicker();
  const [chosenStart, setChosenStart] = useState(() => findSafestStart(change));
  const today = getDatePart(change.now);
  const tomorrow = addDays(today, 1);
  // The chosen date can arrive while the sheet is open.
  const startsOn = chosenStart && chosenStart > today ? chosenStart : null;
  const laterDate = startsOn && startsOn > tomorrow ? startsOn : null;

  async function pickLaterDate() {
    const date = await pickDate({
      title: t('start.pickerTitle'),
      value: laterDate ?? addDays(tomorrow, 1),
      minimumDate: tomorrow,
    });
    if (date) {
      setChosenStart(date);
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('start.title')} style={styles.options}>
        {[null, tomorrow].map(date => (
          <StartOption
            key={date}
            title={t(date ? 'start.tomorrow' : 'start.now')}
            preview={previewStart(change, date)}
            isSelected={startsOn === date}
            onPress={() => setChosenStart(date)}
          />
        ))}
        <StartOption
          title={
            laterDate
              ? t('start.onDate', { date: formatter.formatRelativeDate(laterDate, today) })
              : t('start.later')
          }
          preview={laterDate ? previewStart(change, laterDate) : undefined}
          isSelected={laterDate !== null}
          onPress={pickLaterDate}
        />
      </View>
      <Button label={t('start.confirm')} onPress={() => onConfirm(startsOn)} />
      {picker}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
