import { memo } from 'react';

import { PlanNotes } from './PlanNotes';

export const TodayBanners = memo(function TodayBanners() {
  return (
    <>
      <PlanNotes />
    </>
  );
});
