import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** Returns the first of the device's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const locale = getLocales().find(
    ({ languageCode }) => languageCode === 'pt' || languageCode === 'en',
  );
  return locale?.languageCode === 'pt' ? 'pt-BR' : 'en';
}
