import { NEWS_FIELDS } from '@staffetta/domain/alerts/news';
import { shownStatusOf } from '@staffetta/domain/setup/event-phase';

import { commitIfPossible } from '#src/pager/follow-store.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { positionsKept } from '#src/store/last-seen-slice.js';
import { liveChanged, positionsHeard, rowsHeard } from '#src/store/live-slice.js';
import { selectEvents, selectRow } from '#src/store/view.js';

import { createConnection } from './connection.js';

// Positions arrive every second, which is too often for the disk.
const KEEP_POSITIONS_MS = 10_000;

const isUnderWay = (event) => ['active', 'suspended'].includes(shownStatusOf(event));

/** A coordinator answers for every event of theirs that is under way, whichever is open. */
const isFollowed = (state, id) =>
  id === state.account.eventId || (selectIsCoordinator(state) && isUnderWay(selectRow(state, 'event', id, id)));

/** What the phone does with its socket. Losing a frame costs only time, since a pull brings the same rows. */
export function createRealtime(workspace) {
  const { services, store, sync } = workspace;
  const watches = new Set();
  let cancelKeeping = null;

  const sendWatch = () => connection.send({ type: 'watch', eventId: [...watches].at(-1)?.eventId ?? null });

  /** An alert may have been missed in any event under way, and not only in the open one. */
  async function catchUp() {
    await sync.refresh();

    const state = store.getState();
    const others = selectEvents(state).filter(({ id }) => id !== state.account.eventId);

    for (const { id } of others.filter(isUnderWay)) sync.pullEvent(id);
  }

  function show(frame) {
    const entries = Object.entries(NEWS_FIELDS)
      .filter(([, field]) => frame[field])
      .map(([entity, field]) => ({ eventId: frame.eventId, entity, row: frame[field] }));

    store.dispatch(rowsHeard(entries));
  }

  function showAndKeep(frame) {
    show(frame);
    sync.pullEvent(frame.eventId);
  }

  function showPositions(frame) {
    store.dispatch(positionsHeard(frame));
    cancelKeeping ??= services.clock.after(KEEP_POSITIONS_MS, () => {
      cancelKeeping = null;
      commitIfPossible(workspace, positionsKept(store.getState().live.positions));
    });
  }

  const onFrame = {
    alert: showAndKeep,
    suspend: showAndKeep,
    resume: showAndKeep,
    ended: showAndKeep,
    // A whole team answers within seconds, and must not pull once for each answer.
    answer: show,
    position: showPositions,
    changed(frame) {
      if (frame.catchUp) catchUp();
      else if (isFollowed(store.getState(), frame.eventId)) sync.pullEvent(frame.eventId);
    },
  };

  const connection = createConnection(workspace, {
    onFrame: (frame) => onFrame[frame.type]?.(frame),

    onReady() {
      store.dispatch(liveChanged({ connected: true }));
      connection.send({ type: 'missed' });
      if (watches.size > 0) sendWatch();
      sync.reconnect();
      catchUp();
    },

    // The pull brings the quicker poll back, and finds out whether there is any signal left.
    onLost() {
      store.dispatch(liveChanged({ connected: false }));
      sync.pull();
    },
  });

  return {
    start: connection.start,
    renewToken: connection.renewToken,

    stop() {
      connection.stop();
      cancelKeeping?.();
    },

    /** Shares a fix from the location service, and gives whether it left. An old position is never sent later. */
    sendPosition({ lat, lon, at }, eventId = store.getState().account.eventId) {
      const byServerClock = new Date(new Date(at) - store.getState().link.clockSkewMs);

      return connection.send({ type: 'position', eventId, lat, lon, at: byServerClock.toISOString() });
    },

    /** Asks for an event's positions until the returned function is called. */
    watch(eventId) {
      const watch = { eventId };

      watches.add(watch);
      sendWatch();

      return () => {
        if (watches.delete(watch)) sendWatch();
      };
    },
  };
}
