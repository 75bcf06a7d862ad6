import { LIMITS } from '@staffetta/domain/limits';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor } from './editor-context.js';

/** What sets an amendment, or the closing of someone else's draft, apart from one's own draft. */
export function ModeNotice() {
  const { t } = useWords();
  const { form, record } = useEditor();

  if (record.mode === 'draft') return null;

  if (record.mode === 'takeover') {
    return (
      <Notice icon="account-switch-outline" message={t('editor.takeover.message')} title={t('editor.takeover.title')} />
    );
  }

  return (
    <Card>
      <FormText
        control={form.control}
        hint={t('editor.amend.hint')}
        label={t('record.field.reason')}
        maxLength={LIMITS.shortText}
        messages={{ required: t('editor.missing.reason') }}
        name="reason"
        placeholder={t('editor.amend.prompt')}
      />
    </Card>
  );
}
