import { parseTypedNumber } from '@staffetta/domain/clinical/typed-number';
import { validate } from '@staffetta/domain/fields';
import { OPERATIONS } from '@staffetta/domain/operations/index';
import { changedFields } from '@staffetta/domain/setup/changed-fields';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';

/** An empty field clears the number, and text that is none fails its schema. */
export function numberField(text) {
  const { code, value = null } = parseTypedNumber(text);

  return code ? NaN : value;
}

/**
 * The form that makes an entity, or edits its `row`. It opens with `values`, which `toFields` turns into the put's
 * payload; `extend` adds to the put's schema. `save(payload)` replaces the outbox, and gives false to stay on the form.
 */
export function useSetupForm(entity, { extend = (schema) => schema, onDone, row, save, toFields, values }) {
  const workspace = useWorkspace();
  const isOver = useRef(false);
  const [ids] = useState(() => ({
    id: row?.id ?? workspace.newId(),
    eventId: selectEventId(workspace.store.getState()),
  }));

  const schema = z.preprocess(
    (typed) => ({ ...(toFields?.(typed) ?? typed), ...ids }),
    extend(OPERATIONS[entity].put.schema),
  );
  const [before] = useState(() => (row && validate(schema, values).value) ?? {});
  const form = useServerForm({ defaultValues: values, schema, send });
  const allowLeaving = useDiscardGuard(form.dirty);

  // A slow answer must not close whichever screen the user has moved on to.
  useEffect(() => {
    isOver.current = false;

    return () => void (isOver.current = true);
  }, []);

  function leave() {
    if (isOver.current) return;

    isOver.current = true;
    allowLeaving();
    onDone(ids.id);
  }

  async function send({ eventId, id, ...fields }) {
    // The button can still be pressed while its screen slides away.
    if (isOver.current) return;

    const changes = changedFields(before, fields);
    const store = save ?? ((payload) => workspace.submit(entity, 'put', payload));

    if (Object.keys(changes).length === 0 || (await store({ id, eventId, ...changes }))) leave();
  }

  return { ...form, entity, id: ids.id, leave };
}
