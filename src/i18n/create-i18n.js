import * as sharedEn from '@staffetta/domain/words/en/index';
import * as sharedIt from '@staffetta/domain/words/it/index';
import { LOCALES } from '@staffetta/domain/words/locales';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en/index.js';
import * as it from './locales/it/index.js';

/** Both languages ship in the app, so the instance is ready on return and `changeLanguage` applies at once. */
export function createI18n(locale) {
  const i18n = createInstance();

  i18n.use(initReactI18next).init({
    lng: locale,
    fallbackLng: 'en',
    supportedLngs: LOCALES,
    resources: { en: { translation: { ...sharedEn, ...en } }, it: { translation: { ...sharedIt, ...it } } },
    initAsync: false,
    // Nothing here becomes HTML, and escaping would show D'Amico as D&#39;Amico.
    interpolation: { escapeValue: false },
  });

  return i18n;
}
