import { outboxItem } from '../../dev/race-client.js';
import { decide } from '../support/bare-race.js';
import { checkView } from './check-phone.js';

// Later than any time that a phone with a wrong clock has put in a record.
const FAR_AHEAD = { createdAt: '2999-01-01T00:00:00.000Z' };

async function settle({ stored, journal, race, fromDesk }, { entityId, rivals }) {
  const current = (await stored('intervention')).find(({ id }) => id === entityId);
  const notes = journal.notesAfter(current, ...rivals);
  const payload = { ...current, notes, baseRevision: current.revision, settles: rivals.map((r) => r.revision) };

  await fromDesk(outboxItem('intervention', 'settle', payload, FAR_AHEAD));
  journal.confirm(payload, { userId: race.elena.id });
}

async function emptyReviewList(world) {
  // A review's own id is the server's random one, so it cannot give a repeatable order.
  const open = async (wanted, key) =>
    (await world.stored('review'))
      .filter(({ kind, status }) => kind === wanted && status === 'open')
      .sort((a, b) => a[key].localeCompare(b[key]));

  for (const review of await open('refused', 'itemId')) {
    await world.fromDesk(decide('accept', review), decide('dismiss', review, 'Non accettabile'));
  }

  for (const review of await open('conflict', 'entityId')) await settle(world, review);
}

async function catchUp({ race }, phone) {
  phone.workspace().openEvent(race.eventId);
  phone.workspace().sync.refresh();
  await phone.rest();
}

async function checkViews(world) {
  const phones = world.phones.filter((phone) => phone.workspace());

  for (const phone of phones) await catchUp(world, phone);
  await emptyReviewList(world);

  for (const phone of phones) {
    await catchUp(world, phone);
    await checkView(world, phone);
  }
}

/** Ends the faults and lets everything arrive, comparing each phone with the server on the way. */
export async function windDown(world) {
  for (const phone of world.phones) {
    Object.assign(phone.link, { offline: false, faults: [] });
    while (phone.link.deliver()) await phone.rest();
    await phone.wait(60_000);
  }

  // First as the faults left them: signing out clears the rows.
  await checkViews(world);

  for (const phone of world.phones) {
    for (const user of phone.users) {
      if (phone.workspace()) await phone.session.signOut();
      await phone.signIn(user, world.race.eventId);
    }
  }

  await checkViews(world);
}
