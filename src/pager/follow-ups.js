import { ANSWER_WITHIN_MS } from '@staffetta/domain/alerts/standing';

import { selectAlert, selectOpenAlerts } from '#src/store/alert-selectors.js';

import { followStore } from './follow-store.js';

/**
 * Neither end of an emergency is watching a screen. This tells a sender whose alert nobody has answered in a minute,
 * and whoever is on their way to one that has ended.
 */
export function startFollowUps({ services, store }, { i18n }) {
  const { clock, notifications } = services;
  const { t } = i18n;
  // By alert, the function that takes its reminder back.
  const reminders = new Map();
  let open = [];

  const tell = (id, title, body) =>
    notifications.tell({ id: `about-${id}`, title, body, channel: t('alerts.followUp.channel') });

  function remindLater({ id, type }) {
    const cancel = clock.after(ANSWER_WITHIN_MS, () => {
      const standing = selectAlert(store.getState(), id).delivery === 'delivered' ? 'unanswered' : 'undelivered';

      tell(id, t(`alerts.standing.${standing}`), t(`alerts.banner.own.${type}`));
    });

    reminders.set(id, () => {
      cancel();
      reminders.delete(id);
      notifications.silence(`about-${id}`);
    });
  }

  function review(state) {
    const before = open;

    open = selectOpenAlerts(state);
    if (open === before) return;

    const unanswered = open.filter(({ answers, isOwn }) => isOwn && answers.length === 0);

    // Only one that is leaving this phone: an old one would remind at every launch.
    for (const alert of unanswered) if (!alert.receivedAt && !reminders.has(alert.id)) remindLater(alert);
    for (const [id, takeBack] of reminders) if (!unanswered.some((alert) => alert.id === id)) takeBack();

    for (const { id, senderName } of before.filter(({ ownAnswer }) => ownAnswer === 'going')) {
      const { endedBy } = selectAlert(state, id) ?? {};

      if (endedBy && endedBy !== state.account.user.id) {
        tell(
          id,
          t('alerts.followUp.ended'),
          t('alerts.followUp.standDown', { name: senderName ?? t('alerts.someone') }),
        );
      }
    }
  }

  const unfollow = followStore(store, review);

  return {
    stop() {
      unfollow();
      for (const takeBack of reminders.values()) takeBack();
    },
  };
}
