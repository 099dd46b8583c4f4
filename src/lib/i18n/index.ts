import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "R&D".
  interpolation: { escapeValue: false },
});
