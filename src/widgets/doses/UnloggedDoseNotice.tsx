import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTodayDoses } from '../../features/doses/doseQueries';
import { findUnloggedDose } from '../../features/doses/extraDoseDefaults';
import { useFormatter } from '../../features/localization/useFormatter';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import type { SheetController } from '../../shared/ui/sheet/useSheet';

type UnloggedDoseNoticeProps = { medicationId: string; sheet: SheetController };

/** A scheduled dose that is logged as an extra one would go on reminding and be taken twice. */
export function UnloggedDoseNotice({ medicationId, sheet }: UnloggedDoseNoticeProps) {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const dose = findUnloggedDose(useTodayDoses(now.date).data?.events ?? [], medicationId, now);
  if (!dose) {
    return null;
  }

  const time = formatter.formatTimePart(dose.scheduledAt);
  const openDose = () => navigation.navigate('DoseSheet', { eventId: dose.id });
  return (
    <Banner
      tone="warning"
      message={t('extra.openDose', { time })}
      action={{
        label: t('extra.openDoseAction', { time }),
        onPress: () => sheet.closeThen(openDose),
      }}
    />
  );
}
