import { createInstance } from 'i18next';

import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Components use `useTranslation`; code outside React, such as reminders, uses this instance. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // Text is never rendered as markup.
  interpolation: { escapeValue: false },
});
