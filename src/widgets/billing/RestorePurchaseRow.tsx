import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restorePurchase } from '../../features/billing/billingThunks';
import { useAppDispatch } from '../../shared/store/thunk';
import { ListRow } from '../../shared/ui/ListRow';
import { useToast } from '../../shared/ui/toast/useToast';
import { isErrorNotice } from './billingNotice';

export function RestorePurchaseRow() {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restore() {
    setIsRestoring(true);
    const result = await dispatch(restorePurchase());
    setIsRestoring(false);
    showToast(
      result === 'restored'
        ? { message: t('activated'), tone: 'success' }
        : { message: t(`results.${result}`), tone: isErrorNotice(result) ? 'error' : 'neutral' },
    );
  }

  return (
    <ListRow
      icon={RotateCcw}
      title={t('restore')}
      value={isRestoring ? t('restoring') : undefined}
      hasChevron={false}
      onPress={restore}
    />
  );
}
