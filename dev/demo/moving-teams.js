import { distanceM, linesOf, shifted } from '@staffetta/domain/geo';
import { REALTIME_PATH } from '@staffetta/domain/realtime/frames';
import { MINUTE_MS } from '@staffetta/domain/time-units';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { WebSocket } from 'ws';

import { createRaceClient } from '../race-client.js';
import { PEOPLE } from './people.js';
import { STATIONS } from './places.js';

const REPORT_EVERY_MS = 15_000;
// Well within the life of an access token.
const REPORTS_PER_TOKEN = 20;

/** Each goes up and down the course within `rangeM` of their post. Anna has no signal at one end, and turns grey. */
const ROUNDS = {
  anna: { rangeM: 1200, minutes: 14, silentBeyond: 0.85 },
  davide: { rangeM: 2200, minutes: 10 },
  luca: { rangeM: 1800, minutes: 45 },
  paolo: { rangeM: 150, minutes: 8 },
};

function placeAt(now, post, course, { minutes, rangeM, silentBeyond = 1 }) {
  const along = (1 - Math.cos((2 * Math.PI * now) / (minutes * MINUTE_MS))) / 2;
  const stretch = course.filter((place) => distanceM(post, place) <= rangeM);

  if (along > silentBeyond) return null;

  return stretch[Math.round(along * (stretch.length - 1))] ?? shifted(post, { eastM: along * rangeM });
}

async function patrol(serverUrl, eventId, person, round) {
  const api = createRaceClient({ baseURL: serverUrl });
  const phone = await api.signIn(person);
  const { changes } = await phone.pull(eventId);
  const course = linesOf(changes.find(({ entity }) => entity === 'course')?.data?.geoJson).flat();
  const socket = new WebSocket(serverUrl + REALTIME_PATH);
  const send = (frame) => socket.send(JSON.stringify(frame));
  const start = Date.now();

  await once(socket, 'open');

  for (let session = phone; socket.readyState === socket.OPEN;) {
    send({ type: 'auth', token: session.accessToken });
    if (session === phone) await once(socket, 'message');

    for (let report = 0; report < REPORTS_PER_TOKEN; report += 1) {
      const place = placeAt(Date.now() - start, STATIONS[person.station], course, round);

      if (place) send({ type: 'position', eventId, ...place, at: new Date().toISOString() });
      send({ type: 'ping' });
      await pause(REPORT_EVERY_MS);
    }

    session = await api.post('/auth/refresh', { refreshToken: session.refreshToken });
  }
}

/** Plays four phones of the demo race for as long as the process lives. */
export function moveTeams(serverUrl, eventId) {
  for (const [key, round] of Object.entries(ROUNDS)) {
    patrol(serverUrl, eventId, PEOPLE[key], round).catch(({ message }) =>
      console.warn(`${PEOPLE[key].fullName} has stopped moving on the map: ${message}`),
    );
  }
}
