import { createSession } from '#src/session/session.js';

import { PASSWORD } from './demo/people.js';

/** With `?as=<e-mail>` in the tab's address, signs that test user in through the app's own session before it starts. */
export async function signInFromAddress(services) {
  const { location, history } = window.top;
  const email = new URLSearchParams(location.search).get('as');

  if (!email) return;

  const session = createSession(services);

  history.replaceState(null, '', location.pathname);
  await session.open();
  if (session.getState().status === 'signedIn') await session.signOut();
  await session.signIn({ email, password: PASSWORD });
  session.close();
}
