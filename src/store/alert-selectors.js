import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectEvents, selectTable } from './view.js';

const selectRaised = (state) =>
  state.outbox.entries.filter(({ item }) => item.entity === 'alert' && item.op === 'create');

const newestFirst = (a, b) => b.at.localeCompare(a.at);

function deliveryOf({ receivedAt }, entry) {
  if (receivedAt || entry?.state === 'accepted') return 'delivered';

  return entry?.state === 'refused' ? 'refused' : 'undelivered';
}

/** By alert and then by user, each person's last word. */
function standingAnswers(rows, people) {
  const byAlert = {};

  for (const { alertId, userId, answer, at } of [...rows].sort((a, b) => a.seq - b.seq)) {
    (byAlert[alertId] ??= {})[userId] = { userId, fullName: people.get(userId)?.fullName ?? null, answer, at };
  }

  return byAlert;
}

const describeAlerts = weakMapMemoize((alerts, answerRows, people, user, ...raised) => {
  const answers = standingAnswers(answerRows.list(), people);

  function describe(alert) {
    const entry = raised.find(({ item }) => item.payload.id === alert.id);
    const isOwn = alert.senderId === user?.id;
    const delivery = deliveryOf(alert, entry);

    return {
      ...alert,
      senderName: (isOwn ? user : people.get(alert.senderId))?.fullName ?? null,
      isOwn,
      delivery,
      deliveredAt: alert.receivedAt ?? entry?.acceptedAt ?? null,
      error: delivery === 'refused' ? entry.error : null,
      answers: Object.values(answers[alert.id] ?? {}).sort((a, b) => newestFirst(b, a)),
      ownAnswer: answers[alert.id]?.[user?.id]?.answer ?? null,
    };
  }

  return alerts.list().map(describe).reverse().sort(newestFirst);
});

/**
 * An event's alerts, newest first. Each is its row with `senderName`, `isOwn`, `answers`, `ownAnswer` and `delivery`:
 * 'undelivered' until the server has stored it, then 'delivered', with `deliveredAt`; or 'refused', with the `error`.
 */
export const selectAlerts = (state, eventId = state.account.eventId) =>
  describeAlerts(
    ...['alert', 'alertAnswer', 'person'].map((entity) => selectTable(state, entity, eventId)),
    state.account.user,
    ...selectRaised(state),
  );

const joined = weakMapMemoize((...lists) => lists.flat().sort(newestFirst));

function selectEveryAlert(state) {
  const eventIds = new Set([
    ...selectEvents(state).map(({ id }) => id),
    ...selectRaised(state).map(({ item }) => item.payload.eventId),
  ]);

  return joined(...[...eventIds].map((id) => selectAlerts(state, id)).filter(({ length }) => length > 0));
}

// These three look at every event of the user's, and not only at the open one.

export const selectAlert = (state, id) => selectEveryAlert(state).find((alert) => alert.id === id);

export const selectOpenAlerts = createSelector([selectEveryAlert], (alerts) =>
  alerts.filter(({ endedAt }) => !endedAt),
);

export const selectRingingAlerts = createSelector([selectOpenAlerts], (alerts) =>
  alerts.filter(({ isOwn, ownAnswer }) => !isOwn && !ownAnswer),
);
