import { useNavigation } from '@react-navigation/native';

import { useConfirmedRequest } from '#src/confirm/use-confirmed-request.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useWorkspace } from '#src/session/session-context.js';
import { useDeleteHistoriesMutation } from '#src/store/api/files-api.js';
import { toast } from '#src/toast/toast.js';

import { useSetupWrite } from '../use-setup-write.js';
import { counted } from './steps.js';

/** What moves an event through its life. Each asks first. */
export function useEventActions({ id, name }) {
  const { format, t } = useWords();
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const ask = useConfirmedRequest();
  const write = useSetupWrite();
  const [deleteHistories] = useDeleteHistoriesMutation();

  const become = (status) => () => write('event', 'put', { id, status });

  return {
    async activate(missing) {
      const words = { context: missing.length > 0 ? 'early' : '', missing: missing.join(', ') };

      if (await ask('setup.activate', words, become('active'))) navigation.popTo(ROUTES.home);
    },

    close: () => ask('setup.close', {}, become('closed')),
    reopen: () => ask('setup.reopen', {}, become('active')),

    async remove() {
      if (await ask('setup.delete.event', { danger: true, name }, () => write('event', 'delete', { id }))) {
        navigation.popToTop();
      }
    },

    async removeHistories() {
      // The closing of the event may still be in the outbox.
      const answer = await ask('setup.delete.histories', { danger: true }, () =>
        sync.wake().then(() => deleteHistories(id)),
      );

      if (answer?.deleted > 0) toast(t('setup.delete.histories.deleted', counted(answer.deleted, format)));
      else if (answer) toast(t('setup.delete.histories.none'));
    },
  };
}
