import type { ScreenProps } from '../../shared/navigation/routes';
import { SupplyLoader } from '../../widgets/supply/SupplyLoader';
import { SupplySetupForm } from '../../widgets/supply/SupplySetupForm';

export function SupplySettingsScreen({ route, navigation }: ScreenProps<'SupplySettings'>) {
  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SupplyLoader
      medicationId={route.params.medicationId}
      renderScreen={(medication, status) => (
        <SupplySetupForm medication={medication} status={status} onSaved={closeScreen} />
      )}
    />
  );
}
