import { reasonSchema } from '@staffetta/domain/accounts/account-schemas';
import { LIMITS } from '@staffetta/domain/limits';

import { Text } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

/** A decision that must state its reason. Its words are `title`, `message`, `label`, `confirm` and `done` under `words`. */
export function ReasonSheet({ mutate, onClose, subject, suggestion = '', words }) {
  const { t } = useWords();
  const form = useServerForm({
    defaultValues: { reason: suggestion },
    schema: reasonSchema,
    async send(data) {
      await mutate(data).unwrap();
      onClose();
      toast(t(`${words}.done`));
    },
  });

  return (
    <ServerFormSheet
      action={{ title: t(`${words}.confirm`), variant: 'danger' }}
      form={form}
      subtitle={subject}
      title={t(`${words}.title`)}
      onClose={onClose}
    >
      <Text>{t(`${words}.message`)}</Text>
      <FormText
        multiline
        control={form.control}
        label={t(`${words}.label`)}
        maxLength={LIMITS.shortText}
        messages={{ required: t('admin.reasonMissing') }}
        name="reason"
      />
    </ServerFormSheet>
  );
}
