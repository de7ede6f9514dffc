import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Free of React, so that the core words its messages from the same source. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is drawn by native views, never parsed as HTML.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
