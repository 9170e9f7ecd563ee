import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { describeAmount, describeSchedule } from '../../features/schedules/describeSchedule';
import { getRuleAt } from '../../features/schedules/getRuleAt';
import { getDatePart } from '../../shared/datetime/localDateTime';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useEditor } from './EditorContext';

/** What has happened to the stored medication, apart from this draft. */
export function EditorNotices() {
  const { t } = useTranslation('editor');
  const formatter = useFormatter();
  const now = useNow();
  const { medication, isDeleted, isRebased, saveStatus } = useEditor();

  if (saveStatus === 'saved') {
    return null;
  }
  if (isDeleted) {
    return (
      <Gutter>
        <Banner tone="warning" title={t('notices.deletedTitle')} message={t('notices.deleted')} />
      </Gutter>
    );
  }
  if (!medication) {
    return null;
  }
  const { effectiveFrom } = medication.schedule;
  const currentRule = getRuleAt(medication, now.dateTime);
  return (
    <>
      {isRebased && (
        <Gutter>
          <Banner icon={RefreshCw} message={t('notices.changedElsewhere')} />
        </Gutter>
      )}
      {medication.active && effectiveFrom > now.dateTime && (
        <Gutter>
          <Banner
            icon={CalendarClock}
            title={t('notices.pendingChangeTitle')}
            message={t('notices.pendingChange', {
              date: formatter.formatRelativeDate(getDatePart(effectiveFrom), now.date, true),
              amount: describeAmount(currentRule, now.date, formatter),
              schedule: describeSchedule(currentRule, now.date, formatter),
            })}
          />
        </Gutter>
      )}
    </>
  );
}
