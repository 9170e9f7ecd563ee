import { useState } from 'react';

import { useMedications } from '../../features/medications/medicationsSlice';
import { PermissionStep } from '../../widgets/onboarding/PermissionStep';
import { WelcomeStep } from '../../widgets/onboarding/WelcomeStep';

export function OnboardingScreen() {
  const [isDisclaimerAccepted, setIsDisclaimerAccepted] = useState(false);
  const restoredCount = useMedications().length;

  return isDisclaimerAccepted || restoredCount > 0 ? (
    <PermissionStep restoredCount={restoredCount} />
  ) : (
    <WelcomeStep onContinue={() => setIsDisclaimerAccepted(true)} />
  );
}
