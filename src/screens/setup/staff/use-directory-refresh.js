import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { RequestFailure } from '#src/session/http.js';
import { useWorkspace } from '#src/session/session-context.js';
import { directoryListed } from '#src/store/account-slice.js';

async function listStaff({ commit, http, services }) {
  const { data } = await http.get('/users');

  if (!Array.isArray(data?.users)) throw new RequestFailure({ code: 'unexpected_answer' });

  // Someone just made an admin is sent whole accounts, which must not reach the disk.
  const people = data.users.map(({ fullName, id, profession, registeredAt, role }) => ({
    id,
    fullName,
    profession,
    role,
    registeredAt,
  }));

  commit(directoryListed({ people, listedAt: new Date(services.clock.now()).toISOString() }));
}

/**
 * Renews the phone's list of approved staff whenever the screen or the network comes back, and gives the function that
 * does so. `onOutcome` hears the failure, or null.
 */
export function useDirectoryRefresh(onOutcome) {
  const workspace = useWorkspace();

  const refresh = useCallback(
    () =>
      listStaff(workspace).then(
        () => onOutcome?.(null),
        (failure) => onOutcome?.(failure),
      ),
    [onOutcome, workspace],
  );

  useFocusEffect(
    useCallback(() => {
      refresh();

      return workspace.services.network.subscribe((online) => online && refresh());
    }, [refresh, workspace]),
  );

  return refresh;
}
