// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import dayjs from 'dayjs';
import vietnameseDates from 'dayjs/locale/vi';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getInitialLanguage } from '@/lib/i18n/language';
import { resources } from '@/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

// Day.js has lower-case weekday names, but they also start headings.
const VIETNAMESE_WEEKDAYS = [
  'Chủ Nhật',
  'Thứ Hai',
  'Thứ Ba',
  'Thứ Tư',
  'Thứ Năm',
  'Thứ Sáu',
  'Thứ Bảy',
];

dayjs.locale({ ...vietnameseDates, weekdays: VIETNAMESE_WEEKDAYS }, undefined, true);
// Registered before any component subscribes, so the re-render formats dates in `language`.
i18n.on('languageChanged', (language) => dayjs.locale(language));

void i18n.use(initReactI18next).init({
  resources,
  lng: getInitialLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "R&D".
  interpolation: { escapeValue: false },
});

export { i18n };
