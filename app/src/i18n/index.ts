import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import type * as lazyEn from './locales/en/lazy';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof lazyEn };
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React escapes what it renders. Names that users typed are never read as templates.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
