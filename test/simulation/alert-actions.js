import { selectIsCoordinator, selectUser } from '#src/store/account-slice.js';

import { oneOf } from './record-actions.js';

function create({ world, phone }, entity, fields) {
  const { newId, submit } = phone.workspace();
  const at = new Date(phone.device.clock.now()).toISOString();
  const item = submit(entity, 'create', { id: newId(), eventId: world.race.eventId, at, ...fields });

  world.journal.alerts.push({ item, userId: selectUser(phone.state()).id });
}

const openAlerts = (phone, wanted) => phone.rows('alert').filter(({ type, endedAt }) => type === wanted && !endedAt);

function raiseAlert(step) {
  const { phone, pick } = step;
  const suspension = oneOf(openAlerts(phone, 'suspend'), pick);

  if (!selectIsCoordinator(phone.state())) return create(step, 'alert', { type: 'emergency' });

  create(
    step,
    'alert',
    suspension ? { type: 'resume', suspensionId: suspension.id } : { type: 'suspend', message: 'Frana' },
  );
}

/** Its sender ends an alert, and anyone else answers it. */
function heedAlert(step) {
  const { phone, pick } = step;
  const alert = oneOf(openAlerts(phone, 'emergency'), pick);

  if (!alert) return;

  const { id, eventId, senderId } = alert;

  if (senderId === selectUser(phone.state()).id) phone.workspace().submit('alert', 'end', { id, eventId });
  else create(step, 'alertAnswer', { alertId: id, answer: 'going' });
}

export const ALERT_ACTIONS = { raiseAlert: [4, raiseAlert], heedAlert: [4, heedAlert] };
