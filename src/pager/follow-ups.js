import { ANSWER_WITHIN_MS, isHeeded } from '@staffetta/domain/alerts/standing';

import { selectAlert, selectOpenAlerts } from '#src/store/alert-selectors.js';

import { followStore } from './follow-store.js';

// The alert's own id belongs to its ringing.
const noticeIdOf = (alertId) => `about-${alertId}`;

function describeSilence({ answers, delivery }, t) {
  if (delivery !== 'delivered') return t('alerts.standing.undelivered');

  return t(answers.length === 0 ? 'alerts.standing.unanswered' : 'alerts.followUp.unhelped');
}

/**
 * Neither end of an emergency is watching a screen. This tells a sender whose alert is unheeded after a minute, or whose
 * last helper turns back, and whoever is on their way to an alert that has ended.
 */
export function startFollowUps({ services, store }, { i18n: { t } }) {
  const { clock, notifications } = services;
  // By alert, the function that cancels its timer.
  const reminders = new Map();
  let open = [];

  const tell = (id, title, body) =>
    notifications.tell({ id: noticeIdOf(id), title, body, channel: t('alerts.followUp.channel') });

  function remind({ id, type }, afterMs) {
    const say = () => tell(id, describeSilence(selectAlert(store.getState(), id), t), t(`alerts.banner.own.${type}`));

    reminders.set(id, clock.after(afterMs, say));
  }

  function takeBack(id) {
    reminders.get(id)();
    reminders.delete(id);
    notifications.silence(noticeIdOf(id));
  }

  function remindSender(before) {
    const unheeded = open.filter((alert) => alert.isOwn && !isHeeded(alert));

    for (const id of reminders.keys()) if (!unheeded.some((alert) => alert.id === id)) takeBack(id);

    // One that was already on the server, and unheeded, at launch gets no reminder.
    for (const alert of unheeded.filter(({ id }) => !reminders.has(id))) {
      if (!alert.receivedAt) remind(alert, ANSWER_WITHIN_MS);
      else if (before.some((earlier) => earlier.id === alert.id && isHeeded(earlier))) remind(alert, 0);
    }
  }

  function standDown(before, state) {
    for (const { id, senderName } of before.filter(({ ownAnswer }) => ownAnswer === 'going')) {
      const { endedBy } = selectAlert(state, id) ?? {};
      const name = senderName ?? t('alerts.someone');

      if (endedBy && endedBy !== state.account.user.id) {
        tell(id, t('alerts.followUp.ended'), t('alerts.followUp.standDown', { name }));
      }
    }
  }

  const unfollow = followStore(store, (state) => {
    const before = open;

    open = selectOpenAlerts(state);
    if (open === before) return;

    remindSender(before);
    standDown(before, state);
  });

  return {
    stop() {
      unfollow();
      for (const id of reminders.keys()) takeBack(id);
    },
  };
}
