import { useState } from 'react';

import { useWorkspace } from '#src/session/session-context.js';
import { selectRow } from '#src/store/view.js';

/** A row as it was when its form opened, so that a pull never changes or empties the form under a finger. */
export function useEditedRow(entity, id) {
  const { store } = useWorkspace();
  const [row] = useState(() => selectRow(store.getState(), entity, id));

  return row;
}
