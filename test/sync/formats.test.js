import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';

import { STORE_FORMAT } from '#src/store/open-store.js';

import { restoreData } from '../support/database-copy.js';
import { FORMAT_SAMPLES, shownByPhone, shownByServer } from '../support/format-samples.js';
import { createTestPhone } from '../support/test-phone.js';
import { startTestServer } from '../support/test-server.js';

const samples = readdirSync(FORMAT_SAMPLES);

/** Deep equality, but for fields that today's code has added. */
function assertKept(now, then, path = 'shown') {
  if (!(then instanceof Object)) return assert.equal(now, then, `${path} was ${then}, and is ${now}`);

  assert.equal(now?.length, then.length, `${path} has another length`);
  for (const key of Object.keys(then)) assertKept(now?.[key], then[key], `${path}.${key}`);
}

async function launchOffline({ keychain, disks }, url) {
  const phone = createTestPhone(() => url);

  for (const [name, secret] of Object.entries(keychain)) phone.device.keychain.set(name, secret);
  for (const { id, key, values } of disks) phone.device.disks.set(id, { key, values: new Map(Object.entries(values)) });
  phone.link.offline = true;
  await phone.launch();

  return phone;
}

it("has a sample of today's store format", () => {
  const advice = 'Run: node test/support/keep-format-sample.js';

  assert.ok(
    samples.some((name) => name.startsWith(`store-${STORE_FORMAT}-`)),
    advice,
  );
});

for (const name of samples) {
  const read = (file) => JSON.parse(readFileSync(new URL(`${name}/${file}`, FORMAT_SAMPLES)));
  const [store, database] = [read('store.json'), read('database.json')];

  it(`opens the phone's store of ${name} whole`, async () => {
    assertKept(shownByPhone(await launchOffline(store)), store.shown);
  });

  it(`migrates the database of ${name} whole, and takes what that phone had not sent`, async (test) => {
    const { url, drop } = await restoreData(database);
    const server = await startTestServer({ env: { DATABASE_URL: url, DATA_KEY: database.dataKey } });

    test.after(() => server.stop().then(drop));
    server.clock.set(database.keptAt);
    assertKept(await shownByServer(server, database.questions), database.shown);

    const phone = await launchOffline(store, server.url);

    phone.link.offline = false;
    await phone.sync();

    const shown = await shownByServer(server, database.questions);
    const auditor = await server.signedIn('auditor');

    assert.deepEqual([store.shown.pending.length, phone.pending()], [2, 0]);

    for (const { id, payload } of store.shown.pending) {
      assertKept(shown[`intervention ${payload.id}`].intervention, { ...payload, revision: id });
    }

    assert.equal((await auditor.get('/audit/verify')).body.ok, true);
  });
}
