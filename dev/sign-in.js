import { createSession } from '#src/session/session.js';

import { PASSWORD } from './demo/people.js';

/** With `?as=<e-mail>` in the tab's address, signs that test user in through the app's own session before it starts. */
export async function signInFromAddress(services) {
  const { location, history } = window.top;
  const email = new URLSearchParams(location.search).get('as');

  if (!email) return;

  // This session ends at once, and a browser warns of a socket that is closed while it opens.
  const session = createSession({ ...services, openSocket: () => ({ close() {} }) });

  history.replaceState(null, '', location.pathname);
  await session.open();
  if (session.getState().status === 'signedIn') await session.signOut();
  await session.signIn({ email, password: PASSWORD });
  session.close();
}
