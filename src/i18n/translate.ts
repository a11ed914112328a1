// The i18next instance, with keys and interpolation values typed from the English text.
import { createInstance, type ParseKeys } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TranslationKey = ParseKeys;

const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then selects `_one` or `_other`, which is the English rule.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The output is rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
