import { CLOSE_CODES } from '@staffetta/domain/realtime/frames';
import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { outboxItem } from '../../dev/race-client.js';
import { recordPayload } from '../../dev/stage-race.js';
import { answerTo, emergency, ending, LANDSLIDE, minutesAgo, resumption, suspension } from '../support/alert-items.js';
import { stageSmallRace } from '../support/small-race.js';
import { listenAs, openEar } from '../support/socket-client.js';
import { onBothServers } from './both-servers.js';

const TURNED_AWAY = { type: 'closed', code: CLOSE_CODES.unauthenticated };

const typesOf = (frames) => frames.map(({ type }) => type);

onBothServers('the socket', (server) => {
  let race, eventId;

  const listen = (...people) => Promise.all(people.map((person) => listenAs(server, person)));
  const moveTo = (lat, at = minutesAgo(1)) => ({ type: 'position', eventId, lat, lon: 12.1, at });

  /** Raises an alert, and resolves once the server has sent it to everyone who is to hear it. */
  async function alertTheTeam() {
    const [witness] = await listen(race.elena);

    await race.elena.api.send([emergency(eventId)]);
    await witness.next('alert');
  }

  beforeEach(async () => {
    race = await stageSmallRace(server);
    eventId = race.event.id;
  });

  it('carries an alert once to the team, with its place and sender, and to nobody else', async () => {
    const [luca, outsider] = await listen(race.luca, await race.enrol({ role: 'operator' }));
    const item = emergency(eventId, { message: 'Atleta a terra', lat: 46.54, lon: 12.13 });

    await race.giulia.api.send([item]);

    const { alert, person } = await luca.next('alert');

    await race.giulia.api.send([item, answerTo(item, 'seen')]);
    await luca.next('answer');

    assert.deepEqual(alert, { ...alert, ...item.payload, senderId: race.giulia.id, endedAt: null });
    assert.equal(person.fullName, race.giulia.fullName);
    assert.ok(!typesOf(await luca.drain()).includes('alert'));
    assert.deepEqual(await outsider.drain(), []);
  });

  it('carries who is going, and the ending', async () => {
    const [paolo] = await listen(race.paolo);
    const item = emergency(eventId);

    await race.giulia.api.send([item]);
    await race.luca.api.send([answerTo(item, 'going')]);
    await race.elena.api.send([ending(item)]);

    const { answer, person } = await paolo.next('answer');

    assert.deepEqual([answer.alertId, answer.answer, person.id], [item.payload.id, 'going', race.luca.id]);
    assert.equal((await paolo.next('ended')).alert.endedBy, race.elena.id);
  });

  it('carries a suspension and its resumption, each with the event as it then stands', async () => {
    const [luca] = await listen(race.luca);
    const item = suspension(eventId);

    await race.elena.api.send([item]);

    const { event } = await luca.next('suspend');

    await race.elena.api.send([resumption(item)]);

    assert.deepEqual([event.status, event.suspendReason], ['suspended', LANDSLIDE]);
    assert.equal((await luca.next('resume')).event.status, 'active');
  });

  it('rings for nothing that was over before it arrived', async () => {
    const [luca] = await listen(race.luca);
    const [alarm, withdrawn, lifted] = [emergency(eventId), suspension(eventId), suspension(eventId)];

    await race.elena.api.send([alarm, ending(alarm), withdrawn, ending(withdrawn), lifted, resumption(lifted)]);
    await race.paolo.api.send([answerTo(alarm, 'seen')]);
    await luca.next('answer');

    assert.deepEqual(
      typesOf(luca.frames).filter((type) => type !== 'changed'),
      Array(4).fill('ended'),
    );
  });

  it('repeats, to a phone that asks, the open alerts that still await its user', async () => {
    const [luca, outsider] = await listen(race.luca, await race.enrol({ role: 'operator' }));
    const [awaited, answered, over, own] = Array.from({ length: 4 }, () => emergency(eventId));

    await race.giulia.api.send([awaited, answered, over, ending(over)]);
    await race.luca.api.send([own, answerTo(answered, 'seen')]);
    await race.elena.api.send([answerTo(awaited, 'going'), suspension(eventId)]);
    await luca.next('suspend');
    await luca.drain();
    for (const ear of [luca, outsider]) ear.send({ type: 'missed' });

    const frames = (await luca.drain()).filter(({ alert }) => alert);

    assert.deepEqual([typesOf(frames), frames[0].alert.id], [['alert', 'suspend'], awaited.payload.id]);
    assert.deepEqual(await outsider.drain(), []);
  });

  it('says `changed` to those who can read a record, but for the phone that pulled as it sent it', async () => {
    const [giulia, paolo, luca, elena] = await listen(race.giulia, race.paolo, race.luca, race.elena);

    async function heardByTheRest() {
      const payload = recordPayload(race, race.giulia, { tier: 1, startedAt: race.event.startAt });

      await race.giulia.api.post('/sync', { items: [outboxItem('intervention', 'save', payload)], pull: { eventId } });
      for (const reader of [paolo, elena]) assert.deepEqual(await reader.next('changed'), { type: 'changed', eventId });

      return [...(await luca.drain()), ...(await giulia.drain())];
    }

    // The first hint may also stand for the staging, which everyone can read.
    await heardByTheRest();
    assert.deepEqual(await heardByTheRest(), []);
  });

  it("sends each person's latest position, to watchers on the team alone", async () => {
    const stranger = await race.enrol({ role: 'operator' });
    const [giulia, paolo, luca, elena, outsider] = await listen(
      race.giulia,
      race.paolo,
      race.luca,
      race.elena,
      stranger,
    );
    const latest = moveTo(46.6);

    for (const ear of [elena, paolo, outsider]) ear.send({ type: 'watch', eventId });
    paolo.send({ type: 'watch', eventId: null });
    outsider.send(moveTo(40));
    await Promise.all([elena, paolo, outsider].map((ear) => ear.drain()));
    giulia.send(latest);
    giulia.send(moveTo(46.1, minutesAgo(90)));

    assert.deepEqual(await elena.next('position'), {
      type: 'position',
      eventId,
      positions: [{ userId: race.giulia.id, lat: 46.6, lon: 12.1, at: latest.at }],
    });

    for (const ear of [giulia, paolo, luca, outsider]) assert.ok(!typesOf(await ear.drain()).includes('position'));

    luca.send({ type: 'watch', eventId });
    assert.equal((await luca.next('position')).positions[0].lat, 46.6);
  });

  it('starts to carry an event to someone who joins its team, and stops when they leave', async () => {
    const newcomer = await race.enrol({ role: 'operator' });
    const [ear] = await listen(newcomer);
    const { id } = await race.setUp('assignment', 'put', { userId: newcomer.id });

    await alertTheTeam();
    await ear.next('alert');
    await race.setUp('assignment', 'delete', { id });
    await alertTheTeam();

    assert.equal((await ear.next('closed')).code, CLOSE_CODES.unassigned);
    assert.deepEqual([...new Set(typesOf(ear.frames))], ['changed']);
  });

  for (const [what, end] of [
    ['signs out', () => race.api.post('/auth/logout', { refreshToken: race.luca.api.refreshToken })],
    ['is suspended', () => race.admin.post(`/users/${race.luca.id}/suspend`)],
  ]) {
    it(`closes on someone who ${what}, and does not let them back`, async () => {
      const [luca] = await listen(race.luca);

      await end();
      await alertTheTeam();

      const again = await openEar(server);

      again.send({ type: 'auth', token: race.luca.api.accessToken });

      assert.deepEqual([await luca.next('closed'), await again.next('closed')], [TURNED_AWAY, TURNED_AWAY]);
      assert.ok(!typesOf(luca.frames).includes('alert'));
      assert.deepEqual(again.frames, []);
    });
  }

  it('closes unless the first frame is a good token', async () => {
    for (const first of [{ type: 'watch', eventId }, { type: 'auth', token: 'old' }, 'hello']) {
      const ear = await openEar(server);

      ear.send(first);
      assert.deepEqual([await ear.next('closed'), ear.frames], [TURNED_AWAY, []]);
    }
  });

  it('names the fault of a malformed frame and stays open, but closes on a flood', async () => {
    const [giulia] = await listen(race.giulia);

    giulia.send(moveTo(91));
    assert.deepEqual((await giulia.next('error')).issues, [{ path: 'lat', code: 'out_of_range' }]);
    await giulia.drain();

    for (let sent = 0; sent < 1000; sent += 1) giulia.send(moveTo(46));
    assert.equal((await giulia.next('closed')).code, CLOSE_CODES.tooManyFrames);
  });

  it('lasts as long as its latest token', async () => {
    const [paolo, luca] = await listen(race.paolo, race.luca);

    server.clock.advance(9 * 60_000);
    paolo.send({ type: 'auth', token: (await race.api.signIn(race.paolo)).accessToken });
    await paolo.next('ready');
    server.clock.advance(2 * 60_000);
    await (await race.api.signIn(race.giulia)).send([emergency(eventId)]);
    await paolo.next('alert');

    assert.deepEqual(await luca.next('closed'), TURNED_AWAY);
    assert.ok(!typesOf(luca.frames).includes('alert'));
  });
});
