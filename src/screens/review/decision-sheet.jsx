import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { Text } from '#src/components/text.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { toast } from '#src/toast/toast.js';

/**
 * Takes the note of a `decision`, which is `{ op, title, hint, done, needsNote }`, and queues it. `needsNote` only words
 * the label: the operation's own rule refuses a decision that lacks one.
 */
export function DecisionSheet({ decision, onClose, onDecided, review, subject }) {
  const { t } = useWords();
  const workspace = useWorkspace();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { note: '' } });
  const [failure, setFailure] = useState(null);

  function decide({ note }) {
    const { id, eventId, entityId } = review;

    try {
      workspace.submit('review', decision.op, { id, eventId, entityId, note });
    } catch (error) {
      const issue = error.issues?.find(({ path }) => path === 'note');

      return issue ? setError('note', { message: issue.code }, { shouldFocus: true }) : setFailure(error);
    }

    toast(decision.done);
    onDecided();
  }

  return (
    <Sheet
      dirty={formState.isDirty}
      footer={<Button title={t('common.confirm')} onPress={handleSubmit(decide)} />}
      subtitle={subject}
      title={decision.title}
      onClose={onClose}
    >
      <Text>{decision.hint}</Text>
      <FormText
        multiline
        control={control}
        label={t(decision.needsNote ? 'review.note' : 'review.optionalNote')}
        maxLength={LIMITS.shortText}
        messages={{ required: t('review.noteRequired') }}
        name="note"
      />
      {failure ? <Notice message={describeError(t, failure)} tone="danger" /> : null}
    </Sheet>
  );
}
