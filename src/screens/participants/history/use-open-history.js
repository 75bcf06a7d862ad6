import { useSharedState } from '#src/hooks/shared-state.js';
import { useWorkspace } from '#src/session/session-context.js';

/** `{ history, notCollected, leftMs, isVeiled }` while the participant's history is open, renewed each second. */
export const useOpenHistory = (participantId) => useSharedState(useWorkspace().histories.state)[participantId];

/** What stands for a list with no entries. "Not collected" must never read as "none". */
export const describeEmptyList = ({ history, notCollected }, list, t) =>
  t(!history || notCollected.includes(list) ? 'history.notCollected' : 'history.nothingDeclared');
