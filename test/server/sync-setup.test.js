import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { push, stageBareRace, store } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';

const { server, race } = await raceForEachTest();

const change = ({ entity, payload }, fields) => race.put(entity, { id: payload.id, ...fields });
const roster = async (field) => (await race.pulled('participant')).map((row) => row[field]);
const statusesFor = async (person) => (await person.get('/events')).body.events.map(({ status }) => status);

it('lets only a coordinator create an event, and assigns them to it', async () => {
  const founding = () => race.put('event', { ...race.event, id: randomUUID(), status: 'planned' });
  const founder = await server.signedIn('coordinator');

  assert.deepEqual(await push(race.giulia, founding()), ['coordinator_only']);
  await store(founder, founding());
  assert.deepEqual(await statusesFor(founder), ['planned']);
});

it('refuses to delete an event that has records', async () => {
  await store(race.giulia, race.record('save'));
  assert.deepEqual(await push(race.elena, race.remove('event', race.eventId)), ['event_has_records']);
});

it('brings a deleted event back as closed when a record made offline arrives', async () => {
  await store(race.elena, race.remove('event', race.eventId));
  assert.deepEqual([await statusesFor(race.elena), await race.pulled('station')], [[], []]);
  await store(race.giulia, race.record('close'));
  assert.deepEqual([await statusesFor(race.elena), (await race.pulled('intervention')).length], [['closed'], 1]);
});

it('reads bibs as text, unique in an event until their holder is deleted', async () => {
  const other = await stageBareRace(server);
  const runners = ['7', '007', 'F12', ' 7 '].map((bib) => race.runner({ bib }));

  assert.deepEqual(await push(race.elena, ...runners), ['ok', 'ok', 'ok', 'bib_taken']);
  await store(other.elena, other.runner({ bib: '7' }));
  await store(race.elena, race.remove('participant', runners[0].payload.id), race.runner({ bib: '7' }));
  assert.deepEqual(await roster('bib'), ['007', 'F12', '7']);
});

it('lets two runners swap bibs in one batch', async () => {
  const [one, two] = race.runners(2);

  await store(race.elena, one, two);
  await store(race.elena, change(one, { bib: 'X' }), change(two, { bib: '1' }), change(one, { bib: '2' }));
  assert.deepEqual(await roster('bib'), ['2', '1']);
});

it('stores a tag one way whichever phone read it, and binds it once', async () => {
  const runners = ['12:9f:3c:6a:50:01:04:e0', 'E00401506A3C9F12', '04 a1 b2 c3 d4 e5 e0', 'XYZ'].map((nfcUid) =>
    race.runner({ nfcUid }),
  );

  assert.deepEqual(await push(race.elena, ...runners), ['ok', 'tag_taken', 'ok', 'invalid']);
  assert.deepEqual(await roster('nfcUid'), ['E00401506A3C9F12', '04A1B2C3D4E5E0']);
});

it("neither takes over nor deletes another event's things", async () => {
  const other = await stageBareRace(server);
  const items = [race.put('station', { id: other.malga, name: 'Mia' }), race.remove('station', other.malga)];

  assert.deepEqual(await push(race.elena, ...items, race.assign(race.luca, other.malga)), [
    'wrong_event',
    'wrong_event',
    'invalid',
  ]);
});

it('gives a person one post, the later one, and assigns only approved field staff', async () => {
  const unfit = [await server.signedIn('admin'), await server.signedIn('operator', { status: 'suspended' })];

  await store(race.marco, race.assign(race.luca, race.rifugio));
  assert.deepEqual(
    (await race.pulled('assignment')).flatMap(({ userId, stationId }) => (userId === race.luca.id ? stationId : [])),
    [race.rifugio],
  );
  assert.deepEqual(await push(race.elena, ...unfit.map((person) => race.assign(person))), ['invalid', 'invalid']);
});

it('keeps the last coordinator of an event', async () => {
  assert.deepEqual(await push(race.elena, race.unassign(race.marco), race.unassign(race.elena)), [
    'ok',
    'last_coordinator',
  ]);
});
