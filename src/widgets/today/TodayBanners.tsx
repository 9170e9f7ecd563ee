import { memo } from 'react';

import { LapseBanner } from '../billing/LapseBanner';
import { DuplicateNameBanner } from '../medications/DuplicateNameBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { SupplyBanners } from '../supply/SupplyBanners';
import { PlanNotes } from './PlanNotes';

export const TodayBanners = memo(function TodayBannersView() {
  return (
    <>
      <ReminderBanners />
      <LapseBanner />
      <SupplyBanners />
      <DuplicateNameBanner />
      <PlanNotes />
    </>
  );
});
