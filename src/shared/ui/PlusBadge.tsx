import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

/** Marks an option that needs Plus. */
export function PlusBadge() {
  const { t } = useTranslation('common');
  return <Tag label={t('plus')} tone="accent" icon={Lock} />;
}
