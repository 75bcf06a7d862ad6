import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useAppSession, useWorkspace } from '#src/session/session-context.js';
import { selectUser, userKnown } from '#src/store/account-slice.js';
import { useEditProfileMutation } from '#src/store/api/account-api.js';
import { selectLink } from '#src/store/link-slice.js';

const selectIsLinkFree = (state) => !selectLink(state).busy && !selectLink(state).failure;

/** Tells the account the phone's language, once the link works and the outbox has no use for it. Draws nothing. */
export function AccountLanguage() {
  const { locale } = useAppSession();
  const workspace = useWorkspace();
  const [editProfile] = useEditProfileMutation();
  const isLinkFree = useSelector(selectIsLinkFree);
  // Read once, or two phones in different languages would overrule each other at every token refresh.
  const told = useRef(useSelector((state) => selectUser(state).locale));

  useEffect(() => {
    if (!isLinkFree || told.current === locale) return;

    told.current = locale;
    editProfile({ locale })
      .unwrap()
      .then(({ user }) => workspace.commit(userKnown(user)))
      .catch(() => (told.current = null));
  }, [editProfile, isLinkFree, locale, workspace]);

  return null;
}
