import { useCallback } from 'react';

import { useWorkspace } from '#src/session/session-context.js';
import { userKnown } from '#src/store/account-slice.js';
import { useEditProfileMutation } from '#src/store/api/account-api.js';

/** Changes the account on the server, and then on this phone. */
export function useEditProfile() {
  const workspace = useWorkspace();
  const [editProfile] = useEditProfileMutation();

  return useCallback(
    async (profile) => workspace.commit(userKnown((await editProfile(profile).unwrap()).user)),
    [editProfile, workspace],
  );
}
