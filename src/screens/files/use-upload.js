import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';

import { useServices } from '#src/services/services-context.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';

/** Picks a file and sends it to the open event with `mutate`. A step that fails gives nothing, and sets `failure`. */
export function useUpload(mutate) {
  const { files } = useServices();
  const { store, sync } = useWorkspace();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState(null);

  async function answerTo(request) {
    if (request.file.size > LIMITS.fileBytes) return { error: { code: 'file_too_large' } };

    // The event itself may still be in the outbox, or a participant whom the file would add again.
    if (selectPendingCount(store.getState()) > 0) await sync.wake();

    return mutate({ eventId: store.getState().account.eventId, ...request });
  }

  async function send(request) {
    setBusy(true);

    const { data, error = null } = await answerTo(request);

    if (data && !request.preview) sync.pull();
    setFailure(error);
    setBusy(false);

    return data;
  }

  return { busy, failure, send, pick: () => files.pick().catch(() => setFailure({ code: 'file_unavailable' })) };
}
