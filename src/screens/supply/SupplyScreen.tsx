import type { ScreenProps } from '../../shared/navigation/routes';
import { SupplyLoader } from '../../widgets/supply/SupplyLoader';
import { SupplyOverview } from '../../widgets/supply/SupplyOverview';
import { SupplySetupForm } from '../../widgets/supply/SupplySetupForm';

export function SupplyScreen({ route }: ScreenProps<'Supply'>) {
  return (
    <SupplyLoader
      medicationId={route.params.medicationId}
      renderScreen={(medication, status) =>
        status?.kind === 'known' ? (
          <SupplyOverview medication={medication} supply={status} />
        ) : (
          <SupplySetupForm key={medication.id} medication={medication} status={status} />
        )
      }
    />
  );
}
