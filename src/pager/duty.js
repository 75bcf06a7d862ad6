import { MINUTE_MS } from '@staffetta/domain/time-units';
import { shallowEqual } from 'react-redux';

import { selectEventId } from '#src/store/account-slice.js';
import { selectLink } from '#src/store/link-slice.js';
import { wentOffCall } from '#src/store/pager-slice.js';

import { selectDuty, selectIsUnended } from './duty-selectors.js';
import { commitIfPossible, followStore } from './follow-store.js';
import { sharePosition } from './share-position.js';

const LAPSE_NOTICE = 'duty-lapsed';

/** On shift or on call, keeps the app awake and its position shared. `obstacles` says what the system forbids. */
export function startDuty(workspace, { i18n, obstacles }) {
  const { services, store } = workspace;
  const { clock, lifecycle, notifications } = services;
  let wanted = {};
  let running = null;
  let isInFront = true;
  let hasAsked = false;
  let isAdjusting = false;
  let leftForQuestion = false;
  let lastTurn = Promise.resolve();
  let cancelTick;

  function report(found) {
    const next = { ...obstacles.get(), ...found };

    if (!shallowEqual(next, obstacles.get())) obstacles.set(next);
  }

  async function begin({ eventId, eventName }) {
    // The watch comes first: Android kills an app that starts a location service without the permission.
    const stopSharing = await sharePosition(workspace, eventId);

    try {
      const sleep = await notifications.keepAwake({
        title: eventName,
        body: i18n.t('alerts.pocket.awake'),
        channel: i18n.t('alerts.pocket.channel'),
      });

      // Not before now: a duty that comes back while the phone is in a pocket cannot wake it.
      notifications.silence(LAPSE_NOTICE);

      return { eventId, stop: () => Promise.all([stopSharing(), sleep()]) };
    } catch (error) {
      stopSharing();
      throw error;
    }
  }

  async function adjust() {
    const ending = running?.eventId === wanted.eventId ? null : running;

    if (ending) {
      running = null;
      await ending.stop();
    }

    // Neither system lets an app ask a question, or begin to stay awake, from the background.
    if (!isInFront || !(wanted.hasEvent || wanted.eventId)) return;

    const mayRing = await (hasAsked ? notifications.isAllowed() : notifications.ask());

    hasAsked = true;
    report({ isMuted: !mayRing });
    if (wanted.eventId) running ??= await begin(wanted);
    report({ maySleep: false });
  }

  function adjustInTurn() {
    lastTurn = lastTurn.then(async () => {
      isAdjusting = true;
      await adjust().catch(() => report({ maySleep: true }));
      isAdjusting = false;
    });

    return lastTurn;
  }

  // A permission dialog also takes the app out of the foreground. Coming back from one must not raise it again.
  function followLifecycle(inFront) {
    isInFront = inFront;
    if (!inFront) leftForQuestion = isAdjusting;
    else if (!leftForQuestion) adjustInTurn();
    else lastTurn.then(() => obstacles.get().maySleep || adjustInTurn());
  }

  const sayLapsed = ({ eventName }) =>
    notifications.tell({
      id: LAPSE_NOTICE,
      title: eventName,
      body: i18n.t('alerts.pocket.lapsed'),
      channel: i18n.t('alerts.followUp.channel'),
    });

  function follow(state) {
    const now = clock.now() - selectLink(state).clockSkewMs;
    const next = { ...selectDuty(state, now), hasEvent: Boolean(selectEventId(state)) };

    if (shallowEqual(next, wanted)) return;

    if (!next.eventId && selectIsUnended(state, wanted)) sayLapsed(wanted);

    wanted = next;
    // A shift takes over from being on call, so that clocking out stops the sharing.
    if (next.kind === 'shift' && state.pager.onCallEventId) commitIfPossible(workspace, wentOffCall());
    adjustInTurn();
  }

  function tick() {
    cancelTick = clock.after(MINUTE_MS, () => {
      follow(store.getState());
      tick();
    });
  }

  const subscriptions = [followStore(store, follow), lifecycle.subscribe(followLifecycle), () => cancelTick()];

  tick();

  return {
    check: adjustInTurn,

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      wanted = {};
      adjustInTurn();
    },
  };
}
