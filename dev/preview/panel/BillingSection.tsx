import { useState } from 'react';

import type { BillingOutcome } from '../../fakes/createFakeBilling';
import { SLOW_DELAY_MS } from '../services/applyStateParams';
import { Section, type SectionProps, SegmentedField, SelectField } from './controls';

const OUTCOME_OPTIONS: Record<BillingOutcome, string> = {
  grant: 'Succeeds',
  refuse: 'Is refused',
  cancel: 'Is cancelled',
  pending: 'Awaits approval',
  offline: 'Store is offline',
  unavailable: 'Store is unavailable',
};

export function BillingSection({ services: { billing } }: SectionProps) {
  const [speed, setSpeed] = useState<'instant' | 'slow'>('instant');

  function changeSpeed(nextSpeed: typeof speed) {
    setSpeed(nextSpeed);
    billing.setDelay(nextSpeed === 'slow' ? SLOW_DELAY_MS : 0);
  }

  return (
    <Section title="Billing">
      <SegmentedField
        label="Account"
        options={{ free: 'Free', plus: 'Plus' }}
        value={billing.hasPlus() ? 'plus' : 'free'}
        onChange={tier => (tier === 'plus' ? billing.approvePurchase() : billing.lapse())}
      />
      <SelectField
        label="Purchase"
        options={OUTCOME_OPTIONS}
        value={billing.getOutcome()}
        onChange={billing.setOutcome}
      />
      <SegmentedField
        label="Speed"
        options={{ instant: 'Instant', slow: 'Slow' }}
        value={speed}
        onChange={changeSpeed}
      />
    </Section>
  );
}
