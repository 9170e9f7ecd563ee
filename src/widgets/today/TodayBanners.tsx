import { memo } from 'react';

import { LapseBanner } from '../billing/LapseBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { PlanNotes } from './PlanNotes';

export const TodayBanners = memo(function TodayBanners() {
  return (
    <>
      <ReminderBanners />
      <LapseBanner />
      <PlanNotes />
    </>
  );
});
