import { i18n } from '../localization/i18n';
import type { Notice } from './snapshot';

export function getNotice(name: 'plusRequired' | 'noMedications' | 'expired'): Notice {
  return {
    title: i18n.t(`homeWidget:notices.${name}.title`),
    message: i18n.t(`homeWidget:notices.${name}.message`),
  };
}
