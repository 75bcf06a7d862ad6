import { useSharedState } from '#src/hooks/shared-state.js';
import { useWorkspace } from '#src/session/session-context.js';

/** `{ history, notCollected, leftMs }`, renewed each second, while the history is open and the app is in front. */
export function useOpenHistory(participantId) {
  const { state, veil } = useWorkspace().histories;
  const opened = useSharedState(state)[participantId];

  return useSharedState(veil) ? undefined : opened;
}

/** What stands for a list with no entries. "Not collected" must never read as "none". */
export const describeEmptyList = ({ history, notCollected }, list, t) =>
  t(!history || notCollected.includes(list) ? 'history.notCollected' : 'history.nothingDeclared');
