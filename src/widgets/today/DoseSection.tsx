import type { DoseEvent } from '../../features/doses/doseEvent';
import { Card } from '../../shared/ui/Card';
import { Section } from '../../shared/ui/Section';
import type { SectionHeaderProps } from '../../shared/ui/SectionHeader';
import { DoseRow } from '../doses/DoseRow';

type DoseSectionProps = SectionHeaderProps & { doses: readonly DoseEvent[] };

export function DoseSection({ doses, ...headerProps }: DoseSectionProps) {
  return (
    <Section {...headerProps}>
      <Card>
        {doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} />
        ))}
      </Card>
    </Section>
  );
}
