// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** Code outside React calls `i18n.t`; components use `useTranslation`. */
export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
