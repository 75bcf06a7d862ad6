import { useNavigation } from '@react-navigation/native';
import { timeAfter } from '@staffetta/domain/shifts/duty';
import { useRef, useState } from 'react';

import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectOwnRuns, selectOwnShifts } from '#src/store/shift-selectors.js';

/**
 * Gives `[submit, failure]` for a screen that makes one shift record or checklist run and then leaves. `submit(fields,
 * onStored)` works once, since the second half of a double tap lands while the screen is still sliding away.
 */
export function useDutySubmit(entity) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const isStored = useRef(false);
  const [failure, setFailure] = useState(null);

  function submit(fields, onStored) {
    if (isStored.current) return;

    const state = workspace.store.getState();
    // By the server's clock as far as it is known, because that is the one that dates a suspension.
    const now = workspace.services.clock.now() - selectLink(state).clockSkewMs;
    const at = timeAfter([...selectOwnShifts(state), ...selectOwnRuns(state)], now);

    try {
      workspace.submit(entity, 'create', { id: workspace.newId(), eventId: selectEventId(state), at, ...fields });
    } catch (error) {
      return setFailure(error);
    }

    isStored.current = true;
    onStored(at);
    navigation.goBack();
  }

  return [submit, failure];
}
