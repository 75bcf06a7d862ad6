import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { stageSmallRace } from '../support/small-race.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const race = await stageSmallRace(server);

after(() => server.stop());

const item = (label) => ({ id: randomUUID(), label });
const put = (items) => race.setUp('checklistTemplate', 'put', { stationType: 'aed', items });

test('of two lists for one type of station, an operator pulls the later', async () => {
  await put([item('Rasoio')]);

  const later = await put([item('Piastre'), item('Guanti')]);
  const { changes } = await race.giulia.api.pull(race.event.id);
  const pulled = changes.filter(({ entity, data }) => entity === 'checklistTemplate' && data);

  assert.deepEqual(
    pulled.map(({ data }) => data),
    [later],
  );
});

test('a list that is empty, too long, or has a blank or repeated item is refused', async () => {
  const razor = item('Rasoio');

  await assert.rejects(put([]), /"path":"items","code":"required"/);
  await assert.rejects(put(Array.from({ length: 201 }, () => item('Garze'))), /"code":"too_many"/);
  await assert.rejects(put([razor, item(' ')]), /"path":"items.1.label","code":"required"/);
  await assert.rejects(put([razor, razor]), /"code":"duplicate_entry"/);
});
