import { useLocales } from 'expo-localization';

import { isLanguage, type Language } from '@/locales';
import { usePreferences } from '@/stores/preferences';

/** The chosen language, or else the first of the device's that the app has. */
export function useLanguage(): Language {
  const language = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();

  if (language !== 'system') return language;
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en';
}
