import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';

/** Gives `write(entity, op, fields)`, which queues a change to the open event and answers `{ data }` or `{ error }`. */
export function useSetupWrite() {
  const workspace = useWorkspace();

  return function write(entity, op, fields) {
    try {
      return { data: workspace.submit(entity, op, { eventId: selectEventId(workspace.store.getState()), ...fields }) };
    } catch (error) {
      return { error };
    }
  };
}
