import { useEffect, useRef, useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Field } from '#src/components/field.jsx';
import { LanguageChoice } from '#src/components/language-choice.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { FailureNotice } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';

import { download } from './download.js';

/** Shares one of `documents`, each a button's props with a `url`, in the language chosen here. */
export function ExportSheet({ children, documents, ...sheet }) {
  const { i18n, t } = useWords();
  const { http, services } = useWorkspace();
  const [locale, setLocale] = useState(i18n.language);
  const [failure, setFailure] = useState(null);
  const request = useRef(null);

  // On a slow link, the system's sheet would otherwise open over whatever the user went on to.
  useEffect(() => () => request.current?.abort(), []);

  async function share(url) {
    request.current?.abort();
    request.current = new AbortController();
    setFailure(null);

    const { signal } = request.current;

    try {
      await services.share.file(await download(http, url, { locale, signal }));
    } catch (error) {
      if (!signal.aborted) setFailure(error);
    }
  }

  return (
    <Sheet
      footer={
        <>
          {failure ? <FailureNotice failure={failure} needsSignal={t('sharing.needsSignal')} /> : null}
          {documents.map(({ url, ...button }) => (
            <Button key={url} {...button} onPress={() => share(url)} />
          ))}
        </>
      }
      {...sheet}
    >
      <Field label={t('sharing.documentLanguage')}>
        <LanguageChoice label={t('sharing.documentLanguage')} value={locale} onChange={setLocale} />
      </Field>
      {children}
    </Sheet>
  );
}
