import { after, beforeEach } from 'node:test';

import { stageBareRace } from './bare-race.js';
import { startTestServer } from './test-server.js';

/** One real server for a test file. `race` is staged afresh before each of its tests. */
export async function raceForEachTest() {
  const server = await startTestServer();
  const race = {};

  beforeEach(async () => Object.assign(race, await stageBareRace(server)));
  after(() => server.stop());

  return { server, race };
}
