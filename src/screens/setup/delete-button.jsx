import { Button } from '#src/components/button.jsx';
import { useConfirmedRequest } from '#src/confirm/use-confirmed-request.js';
import { useWords } from '#src/i18n/use-words.js';

import { useSetupWrite } from './use-setup-write.js';

/** Deletes what a `useSetupForm` is editing, once that is confirmed. */
export function DeleteButton({ form: { entity, id, leave }, name }) {
  const { t } = useWords();
  const ask = useConfirmedRequest();
  const write = useSetupWrite();

  async function remove() {
    if (await ask(`setup.delete.${entity}`, { danger: true, name }, () => write(entity, 'delete', { id }))) leave();
  }

  return (
    <Button icon="trash-can-outline" title={t(`setup.delete.${entity}.action`)} variant="dangerText" onPress={remove} />
  );
}
