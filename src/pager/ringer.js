import { isOldNews } from '@staffetta/domain/alerts/standing';
import { ALERT_TYPES } from '@staffetta/domain/operations/alert';
import { dotted } from '@staffetta/domain/records/describe';
import { shallowEqual } from 'react-redux';

import { selectRingingAlerts } from '#src/store/alert-selectors.js';
import { selectLink } from '#src/store/link-slice.js';
import { alertsRung } from '#src/store/pager-slice.js';
import { selectRow } from '#src/store/view.js';

import { commitIfPossible, followStore } from './follow-store.js';

const eventOf = (state, { eventId }) => selectRow(state, 'event', eventId, eventId);
const byUrgency = (a, b) => ALERT_TYPES.indexOf(a.type) - ALERT_TYPES.indexOf(b.type) || a.at.localeCompare(b.at);

/** Keeps `calling` at the ids of the alerts that await the user, most urgent first, and sounds each of them once. */
export function startRinger(workspace, { calling, i18n }) {
  const { services, store } = workspace;
  const { clock, notifications } = services;
  const rung = new Set(store.getState().pager.rung);
  const dismissed = new Set();

  // A lock screen is public, and the message may be about a patient.
  const sound = (state, alert) =>
    notifications.ring({
      id: alert.id,
      title: i18n.t(`alerts.type.${alert.type}`),
      body: dotted([alert.senderName, eventOf(state, alert)?.name]),
      channel: i18n.t('alerts.list.title'),
    });

  function review(state) {
    const now = clock.now() - selectLink(state).clockSkewMs;
    const before = calling.get();
    const alerts = selectRingingAlerts(state)
      .filter((alert) => !dismissed.has(alert.id) && !isOldNews(alert, eventOf(state, alert), now))
      .sort(byUrgency);
    const ids = alerts.map(({ id }) => id);

    if (shallowEqual(ids, before)) return;

    const fresh = alerts.filter(({ id }) => !rung.has(id));

    calling.set(ids);
    for (const id of before) if (!ids.includes(id)) notifications.silence(id);

    for (const alert of fresh) {
      rung.add(alert.id);
      sound(state, alert);
    }

    if (fresh.length > 0) commitIfPossible(workspace, alertsRung(fresh.map(({ id }) => id)));
  }

  // The system goes on ringing for an app that it has killed.
  for (const id of rung) notifications.silence(id);

  const unfollow = followStore(store, review);

  return {
    dismiss(id) {
      dismissed.add(id);
      review(store.getState());
    },

    stop() {
      unfollow();
      for (const id of calling.get()) notifications.silence(id);
      calling.set([]);
    },
  };
}
