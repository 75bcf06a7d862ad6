import { goingTo, needsRadio } from '@staffetta/domain/alerts/standing';
import { isLocated } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { isStale } from '@staffetta/domain/whereabouts';

import { describeWay } from '#src/screens/map/describe-thing.js';

export const ALERT_ICONS = { emergency: 'alarm-light', suspend: 'alert-octagon', resume: 'flag-checkered' };

const STANDING_ICONS = {
  sending: 'cloud-upload-outline',
  waiting: 'cloud-check-outline',
  answered: 'check-all',
  ended: 'check',
  withdrawn: 'close',
};

export const describeSender = ({ senderName }, post, t) => dotted([senderName ?? t('alerts.someone'), post]);

/** Null when nobody is going. */
export function describeGoing(alert, t) {
  const [first, ...others] = goingTo(alert);
  const who = alert.ownAnswer === 'going' ? 'you' : 'named';

  if (!first) return null;

  const name = first.fullName ?? t('alerts.someone');

  return others.length > 0
    ? t(`alerts.going.${who}AndOthers`, { count: others.length, name })
    : t(`alerts.going.${who}`, { name });
}

/** How far the alert is, or why that cannot be trusted. Null when it is the user's own place that is unknown. */
export function describePlace(alert, ownFix, words) {
  const { format, now, t } = words;

  if (!isLocated(alert)) return t('alerts.place.none');
  if (isStale({ at: alert.fixAt }, Date.parse(alert.at)))
    return t('alerts.place.old', { ago: format.ago(alert.fixAt, now) });

  return ownFix ? describeWay(ownFix, alert, words) : null;
}

/** `{ icon, title, tone }` for how an alert stands. The advice to use the radio is for its sender. */
export function describeStanding(alert, { standing, teamSize }, t) {
  const icon = STANDING_ICONS[standing] ?? 'radio-handheld';
  const seen = alert.answers.length;

  if (alert.endedAt) return { icon, title: t(`alerts.standing.${standing}`), tone: 'neutral' };

  if (standing === 'answered') {
    const going = describeGoing(alert, t);
    const isEnough = alert.type !== 'emergency' && seen >= teamSize;

    if (going) return { icon: 'run-fast', title: going, tone: 'success' };

    return {
      icon,
      title: t('alerts.seenBy', { seen, team: Math.max(seen, teamSize) }),
      tone: isEnough ? 'success' : 'warning',
    };
  }

  if (!alert.isOwn) return { icon: 'timer-sand', title: t('alerts.noAnswers'), tone: 'warning' };

  return { icon, title: t(`alerts.standing.${standing}`), tone: needsRadio(standing) ? 'danger' : 'warning' };
}

/** An SMS travels in the clear, so it leaves out an emergency's message, which may be about a patient. */
export const composeSms = (alert, { eventName, post }, { format, t }) =>
  [
    `${t(`alerts.type.${alert.type}`).toUpperCase()} ${format.time(alert.at)}`,
    eventName,
    [alert.senderName, post].filter(Boolean).join(', '),
    alert.type !== 'emergency' && alert.message,
    // Bare numbers paste into any map, and a degree sign would more than halve what one SMS holds.
    isLocated(alert) &&
      `GPS ${alert.lat.toFixed(5)}, ${alert.lon.toFixed(5)} (${format.time(alert.fixAt ?? alert.at)})`,
  ]
    .filter(Boolean)
    .join('\n');
