import { getLocales, type Locale, useLocales } from 'expo-localization';
import { useMMKVString } from 'react-native-mmkv';
import { z } from 'zod';

import { deviceStorage } from '@/lib/storage';

const LANGUAGES = ['en', 'vi'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

type Language = (typeof LANGUAGES)[number];
type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

const LANGUAGE_KEY = 'language';
const preferenceSchema = z.enum(LANGUAGE_PREFERENCES).catch('system');

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Resolves `system` to the first supported language of `phoneLocales`, or to English. */
function resolveLanguage(preference: LanguagePreference, phoneLocales: Locale[]): Language {
  return preference === 'system'
    ? (phoneLocales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en')
    : preference;
}

export function getInitialLanguage(): Language {
  const preference = preferenceSchema.parse(deviceStorage.getString(LANGUAGE_KEY));
  return resolveLanguage(preference, getLocales());
}

export function useLanguagePreference(): [
  LanguagePreference,
  (preference: LanguagePreference) => void,
] {
  const [storedValue, setStoredValue] = useMMKVString(LANGUAGE_KEY, deviceStorage);
  return [preferenceSchema.parse(storedValue), setStoredValue];
}

/** Re-renders when the stored preference or the phone's locales change. */
export function useResolvedLanguage(): Language {
  const [preference] = useLanguagePreference();
  return resolveLanguage(preference, useLocales());
}
