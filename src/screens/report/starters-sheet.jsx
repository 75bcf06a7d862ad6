import { LIMITS } from '@staffetta/domain/limits';

import { FormText } from '#src/forms/form-fields.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { numberField, useSetupForm } from '#src/screens/setup/use-setup-form.js';

// People come whole, so here "1.480" and "1,480" can only be thousands.
const THOUSANDS_MARK = /[.,'’\s](?=\d{3}(\D|$))/g;

export function StartersSheet({ event, onClose }) {
  const { format, t } = useWords();
  const form = useSetupForm('event', {
    row: event,
    toFields: ({ starters }) => ({ starters: numberField(starters.replace(THOUSANDS_MARK, '')) }),
    values: { starters: format.plain(event.starters) },
    onDone: onClose,
  });

  return (
    <ServerFormSheet action={{ title: t('common.save') }} form={form} title={t('starters.title')} onClose={onClose}>
      <FormText
        autoFocus
        control={form.control}
        hint={t('starters.hint')}
        inputMode="numeric"
        label={t('starters.label')}
        messages={{ default: t('starters.invalid', { most: format.number(LIMITS.starters) }) }}
        name="starters"
        onSubmitEditing={form.submit}
      />
    </ServerFormSheet>
  );
}
