import { LOCALE_NAMES, LOCALES } from '@staffetta/domain/words/locales';

import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { useAppSession } from '#src/session/session-context.js';
import { toast } from '#src/toast/toast.js';

/** Each language as `{ name, selected, choose }`. */
export function useLanguages() {
  const { i18n } = useWords();
  const session = useAppSession();

  return LOCALES.map((locale) => ({
    name: LOCALE_NAMES[locale],
    selected: locale === session.locale,
    choose() {
      try {
        session.setLocale(locale);
      } catch {
        toast(describeError(i18n.t, { code: 'storage_write_failed' }), { tone: 'danger' });
      }
    },
  }));
}
