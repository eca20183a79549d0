import i18next, { type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { remembered } from '../utils/remembered';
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

/**
 * For rows and the frame around them, where `useTranslation` is too slow: it copies the whole of i18next for each
 * component, and looks every text up afresh. The language is fixed while the app runs.
 */
export const t = remembered(i18n.t) as TFunction;
