import { memo } from 'react';

import { LapseBanner } from '../billing/LapseBanner';
import { DuplicateNameBanner } from '../medications/DuplicateNameBanner';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { SupplyBanners } from '../supply/SupplyBanners';
import { StaleSyncBanner } from '../sync/StaleSyncBanner';
import { PlanNotes } from './PlanNotes';

export const TodayBanners = memo(function TodayBannersView() {
  return (
    <>
      <ReminderBanners />
      <StaleSyncBanner />
      <LapseBanner />
      <SupplyBanners />
      <DuplicateNameBanner />
      <PlanNotes />
    </>
  );
});
