import { isAlertEntity } from '@staffetta/domain/alerts/news';
import { MINUTE_MS } from '@staffetta/domain/time-units';

import { selectLink } from '#src/store/link-slice.js';
import { selectPending } from '#src/store/outbox-selectors.js';

import { ALERT_ACTIONS } from './alert-actions.js';
import { checkConfirmedRows } from './check-phone.js';
import { oneOf, RECORD_ACTIONS } from './record-actions.js';

const CLOCK_JUMPS_MIN = [-525_600, -60, -1, 1, 60, 525_600];

async function sync({ world, phone, pick }) {
  // An alert on its way may reach the server after the pull has left it.
  const isAlerting = () => selectPending(phone.state()).some(({ item }) => isAlertEntity(item.entity));
  const isIdle = () => !phone.isKilled() && phone.workspace() && !selectLink(phone.state()).busy && !isAlerting();

  phone.workspace().sync[pick % 3 === 0 ? 'refresh' : 'pull']();
  await phone.rest();

  // A reset or a sign-out would wipe the traces of a fault long before the end.
  if (isIdle() && !selectLink(phone.state()).failure) return () => checkConfirmedRows(world, phone);
}

/** An operator may not do this, and two coordinators can choose the same bib. */
function addRunner({ world, phone, pick }) {
  const { newId, submit } = phone.workspace();
  const runner = { id: newId(), eventId: world.race.eventId, bib: `F${pick % 9}`, name: 'Ada Neri' };

  if (phone.rows('participant').every(({ bib }) => bib !== runner.bib)) submit('participant', 'put', runner);
}

async function signIn({ world, phone, pick }) {
  const user = oneOf(world.people, pick);

  // Nothing would deliver a detained sign-in while this step waits for it.
  if (phone.link.faults[0]?.startsWith('slow')) phone.link.faults.unshift('none');
  phone.users.add(user);
  await phone.signIn(user, world.race.eventId);
}

async function changeUser(step) {
  await step.phone.session.signOut();
  await step.phone.rest();
  await signIn(step);
}

async function wait({ phone, pick }) {
  for (let turn = 0; turn <= pick % 8; turn += 1) await phone.wait(5000);
}

function jumpClock({ phone: { device }, pick }) {
  device.clock.set(device.clock.now() + oneOf(CLOCK_JUMPS_MIN, pick) * MINUTE_MS);
}

function changeSignal({ phone, pick }) {
  phone.link.offline = !phone.link.offline && pick % 2 === 0;
  phone.device.network.emit(!phone.link.offline);
}

function reassign({ world: { race, people, fromDesk }, pick }) {
  const person = oneOf(people, pick);
  const stationId = oneOf([race.rifugio, race.malga, race.rifugio, race.malga, null], pick);

  return () => fromDesk(stationId ? race.assign(person, stationId) : race.unassign(person));
}

/** On a phone that is signed out or has no event open, the person sees to that in place of acting. */
const signedIn = ([name, [weight, act]]) => [
  name,
  [
    weight,
    (step) => {
      const { phone, world } = step;

      if (!phone.workspace()) return signIn(step);
      if (phone.state().account.eventId) return act(step);

      phone.workspace().openEvent(world.race.eventId);
    },
  ],
];

const IN_THE_APP = {
  ...RECORD_ACTIONS,
  ...ALERT_ACTIONS,
  sync: [12, sync],
  addRunner: [1, addRunner],
  changeUser: [2, changeUser],
};

/** Each is `name: [weight, act]`. An act may give a function, which runs once the step's faults are over. */
export const ACTIONS = {
  ...Object.fromEntries(Object.entries(IN_THE_APP).map(signedIn)),
  wait: [7, wait],
  deliver: [9, ({ phone }) => void phone.link.deliver()],
  changeSignal: [5, changeSignal],
  reassign: [6, reassign],
  addRunners: [
    1,
    ({ world }) =>
      () =>
        world.fromDesk(...world.race.runners(60)),
  ],
  jumpClock: [2, jumpClock],
  expireTokens: [2, ({ world }) => void world.host.clock.advance(11 * MINUTE_MS)],
  kill: [2, ({ phone }) => phone.kill()],
};
