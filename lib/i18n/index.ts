// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as ptBR from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, 'pt-BR': { translation: ptBR satisfies typeof en } },
  // React Native renders text, not markup. The PDF report escapes what it embeds.
  interpolation: { escapeValue: false },
});
