import { createSharedState } from '#src/hooks/shared-state.js';

import { startDuty } from './duty.js';
import { startFollowUps } from './follow-ups.js';
import { startRinger } from './ringer.js';

/** All that a phone does in a pocket, for whoever is signed in. No screen needs to be mounted for any of it. */
export function createPager(session, i18n) {
  const calling = createSharedState([]);
  const obstacles = createSharedState({ isMuted: false, maySleep: false });
  let current = {};

  session.subscribe(() => {
    const { workspace } = session.getState();

    if (workspace === current.workspace) return;

    current.ringer?.stop();
    current.followUps?.stop();
    current.duty?.stop();
    current = {
      workspace,
      ringer: workspace && startRinger(workspace, { calling, i18n }),
      followUps: workspace && startFollowUps(workspace, { i18n }),
      duty: workspace && startDuty(workspace, { i18n, obstacles }),
    };
  });

  return {
    calling,
    obstacles,
    /** Takes an alert off the screen whether or not its answer could be stored: nothing may stand in the way of care. */
    dismiss: (id) => current.ringer?.dismiss(id),
    checkObstacles: () => current.duty?.check(),
  };
}
