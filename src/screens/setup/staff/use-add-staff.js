import { uuid } from '@staffetta/domain/fields';
import { assignment } from '@staffetta/domain/operations/assignment';
import { useRef } from 'react';
import { z } from 'zod';

import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWorkspace } from '#src/session/session-context.js';

const schema = assignment.put.schema.pick({ stationId: true, vehicleId: true }).extend({ userIds: z.array(uuid) });

/** The form that gives several people one post. */
export function useAddStaff({ eventId, onDone, stationId = null }) {
  const workspace = useWorkspace();
  // A second press, or a retry after a full disk, must not assign anyone twice.
  const added = useRef(new Set());
  const form = useServerForm({ defaultValues: { stationId, vehicleId: null, userIds: [] }, schema, send });
  const allowLeaving = useDiscardGuard(form.dirty);

  function send({ userIds, ...post }) {
    const waiting = userIds.filter((userId) => !added.current.has(userId));

    if (waiting.length === 0) return;

    for (const userId of waiting) {
      workspace.submit('assignment', 'put', { id: workspace.newId(), eventId, userId, ...post });
      added.current.add(userId);
    }

    allowLeaving();
    onDone();
  }

  return form;
}
