import * as en from '@staffetta/domain/words/en/index';
import { createFormat } from '@staffetta/domain/words/format';
import * as it from '@staffetta/domain/words/it/index';
import { createInstance } from 'i18next';

const i18n = createInstance();

i18n.init({
  initAsync: false,
  resources: { en: { translation: { ...en } }, it: { translation: { ...it } } },
  interpolation: { escapeValue: false },
});

/** The `{ t, format }` that the domain's describe functions take. */
export const wordsIn = (locale, timeZone) => ({
  t: i18n.getFixedT(locale),
  format: createFormat(locale, { timeZone }),
});
