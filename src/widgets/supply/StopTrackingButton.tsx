import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stopSupplyTracking } from '../../features/supply/supplyThunks';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { Gutter } from '../../shared/ui/Gutter';
import { useSupplyChange } from './useSupplyChange';

export function StopTrackingButton({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const applyChange = useSupplyChange();
  const [isConfirming, setIsConfirming] = useState(false);

  async function stopTracking() {
    setIsConfirming(false);
    if ((await applyChange(stopSupplyTracking(medicationId))) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Gutter>
      <Button
        variant="destructiveText"
        label={t('settings.stop')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('settings.stopTitle')}
        message={t('settings.stopMessage')}
        confirmLabel={t('settings.stop')}
        onConfirm={stopTracking}
        onCancel={() => setIsConfirming(false)}
      />
    </Gutter>
  );
}
