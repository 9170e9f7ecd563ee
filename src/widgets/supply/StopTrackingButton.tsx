import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stopSupplyTracking } from '../../features/supply/supplyThunks';
import { Button } from '../../shared/ui/Button';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { Gutter } from '../../shared/ui/Gutter';
import { useDoseFeedback } from '../doses/useDoseFeedback';

export function StopTrackingButton({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('supply');
  const navigation = useNavigation();
  const { saveChange } = useDoseFeedback();
  const [isConfirming, setIsConfirming] = useState(false);

  async function stopTracking() {
    setIsConfirming(false);
    const isSaved = (await saveChange(stopSupplyTracking(medicationId))) !== null;
    if (isSaved && navigation.isFocused()) {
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
