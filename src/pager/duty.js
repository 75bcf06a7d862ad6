import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { shallowEqual } from 'react-redux';

import { selectEventId } from '#src/store/account-slice.js';
import { onCallChanged } from '#src/store/pager-slice.js';
import { selectIsOnShift } from '#src/store/shift-selectors.js';
import { selectEvents } from '#src/store/view.js';

import { commitIfPossible, followStore } from './follow-store.js';
import { sharePosition } from './share-position.js';

/** `{ kind: 'shift' | 'call', eventId, eventName }`, or null. Closing the event or leaving its staff ends either. */
export function selectDuty(state) {
  const duties = selectEvents(state)
    .filter((event) => !isEventClosed(event))
    .map(({ id, name }) => ({ kind: selectIsOnShift(state, id) ? 'shift' : 'call', eventId: id, eventName: name }))
    .filter(({ eventId, kind }) => kind === 'shift' || eventId === state.pager.onCallEventId);

  return duties.find(({ eventId }) => eventId === selectEventId(state)) ?? duties[0] ?? null;
}

/** On shift or on call, keeps the app awake and its position shared. `obstacles` says what the system forbids. */
export function startDuty(workspace, { i18n, obstacles }) {
  const { services, store } = workspace;
  const { lifecycle, notifications } = services;
  let wanted = {};
  let running = null;
  let isInFront = true;
  let hasAsked = false;
  let isAdjusting = false;
  let leftForQuestion = false;
  let lastTurn = Promise.resolve();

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

  function follow(state) {
    const next = { ...selectDuty(state), hasEvent: Boolean(selectEventId(state)) };

    if (shallowEqual(next, wanted)) return;

    wanted = next;
    // A shift takes over from being on call, so that clocking out stops the sharing.
    if (next.kind === 'shift' && state.pager.onCallEventId) commitIfPossible(workspace, onCallChanged(null));
    adjustInTurn();
  }

  const subscriptions = [followStore(store, follow), lifecycle.subscribe(followLifecycle)];

  return {
    check: adjustInTurn,

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      wanted = {};
      adjustInTurn();
    },
  };
}
