import { weakMapMemoize } from '@reduxjs/toolkit';
import { createFormat } from '@staffetta/domain/words/format';
import { use, useSyncExternalStore } from 'react';
import { I18nContext } from 'react-i18next';

const wordsIn = weakMapMemoize((i18n, language) => {
  const translate = i18n.getFixedT(language);
  const plain = Object.create(null);

  return {
    t: (key, options) => (options || Array.isArray(key) ? translate(key, options) : (plain[key] ??= translate(key))),
    format: createFormat(language),
    i18n,
  };
});

const languageWatch = weakMapMemoize((i18n) => (listener) => {
  i18n.on('languageChanged', listener);

  return () => i18n.off('languageChanged', listener);
});

/**
 * The `{ t, format }` that the domain's describe functions take, with `i18n`. Every component shares the one for the
 * language, whereas `useTranslation` copies the i18next instance each time it mounts.
 */
export function useWords() {
  const { i18n } = use(I18nContext);

  return useSyncExternalStore(languageWatch(i18n), () => wordsIn(i18n, i18n.language));
}
