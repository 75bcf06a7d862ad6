import { appendAudit } from '@staffetta/server/audit/trail';
import { inTransaction } from '@staffetta/server/database/transaction';
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { outcomeOf } from '../support/api-client.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const CHAINS = [
  {
    name: 'audit',
    path: '/audit',
    table: 'audit_entries',
    hashed: 'id actorId action entity entityId at payloadHash',
    forgery: 'actor_id = gen_random_uuid()',
  },
  {
    name: 'accessLog',
    path: '/access-logs',
    table: 'access_logs',
    hashed: 'id userId participantId reasonCategory justification at expiresAt',
    forgery: 'sealed_reason = (SELECT sealed_reason FROM access_logs WHERE position = 1)',
  },
];

for (const { name, path, table, hashed, forgery } of CHAINS) {
  describe(`the chain of ${table}`, () => {
    let server, auditor, scene, entries;

    beforeEach(async () => {
      server = await startTestServer();
      auditor = await server.signedIn('auditor');
      scene = await stageEvent(server);

      for (const detail of ['"già" dell\'alpe', 'a\\b\n\u2028\u007f', '🚑\u0000\ud83d']) {
        await scene.openHistory(scene.operator, { justification: `Incosciente al ristoro: ${detail}` });
      }

      entries = (await auditor.get(path)).body.entries.reverse();
    });

    afterEach(() => server.stop());

    const verify = async (noted = '') => (await auditor.get('/audit/verify', { [`${name}Head`]: noted })).body;
    const withTriggerOff = (sql) => server.pool.query(`ALTER TABLE ${table} DISABLE TRIGGER USER; ${sql}`);

    it('can be checked from the API alone, up to the head that Verify shows', async () => {
      let head = '0'.repeat(64);

      for (const entry of entries) {
        assert.equal(entry.prevHash, head);
        head = createHash('sha256')
          .update(head + JSON.stringify(entry, hashed.split(' ').sort()))
          .digest('hex');
        assert.equal(entry.hash, head);
      }

      assert.deepEqual((await verify())[name], {
        ok: true,
        count: entries.length,
        head,
        broken: null,
        notedHeadFound: null,
      });
    });

    it('is changed neither through the API nor in the database', async () => {
      for (const method of ['PUT', 'PATCH', 'DELETE']) {
        assert.equal(outcomeOf(await auditor.send(method, path)), '405 append_only');
        assert.equal(outcomeOf(await auditor.send(method, `${path}/${entries[0].id}`, {})), '405 append_only');
      }

      for (const sql of [`UPDATE ${table} SET ${forgery}`, `DELETE FROM ${table}`, `TRUNCATE ${table}`]) {
        await assert.rejects(server.pool.query(sql), /append-only/);
      }

      assert.equal((await verify()).ok, true);
    });

    it('names the first entry that was altered with the trigger off, and can still be read', async () => {
      await withTriggerOff(`UPDATE ${table} SET ${forgery} WHERE position IN (2, 3)`);
      const verdict = await verify();

      assert.equal(verdict.ok, false);
      assert.deepEqual(verdict[name].broken, { fault: 'altered', id: entries[1].id, position: 2, at: entries[1].at });
      assert.equal((await auditor.get(path)).body.entries.length, entries.length);
    });

    it('names an entry whose time was altered to no time at all', async () => {
      await withTriggerOff(`UPDATE ${table} SET at = 'infinity' WHERE position = 2`);

      assert.deepEqual((await verify())[name].broken, { fault: 'altered', id: entries[1].id, position: 2, at: null });
    });

    it('shows a log that was emptied along with its recorded head', async () => {
      await withTriggerOff(`TRUNCATE ${table}; DELETE FROM chain_heads WHERE chain = '${table}'`);

      assert.deepEqual((await verify())[name].broken, { fault: 'cut_short', id: null, position: 1, at: null });
    });

    it('shows where an entry was taken out', async () => {
      await withTriggerOff(`DELETE FROM ${table} WHERE position = 2`);

      assert.deepEqual((await verify())[name].broken, {
        fault: 'missing_before',
        id: entries[2].id,
        position: 3,
        at: entries[2].at,
      });
    });

    it('shows a cut-off tail, and by a noted head even when the cut was covered up', async () => {
      await withTriggerOff(`DELETE FROM ${table} WHERE position > 2`);
      assert.deepEqual((await verify())[name].broken, { fault: 'cut_short', id: null, position: 3, at: null });

      await server.pool.query('UPDATE chain_heads SET position = 2, hash = $2 WHERE chain = $1', [
        table,
        entries[1].hash,
      ]);
      const verdict = await verify(entries.at(-1).hash);

      assert.deepEqual([verdict.ok, verdict[name].broken, verdict[name].notedHeadFound], [false, null, false]);
    });

    it('stays whole under many writers, and still holds a head copied by hand before them', async () => {
      const noted = entries.at(-1).hash.slice(0, 16).toUpperCase().replace(/..../g, '$& ');
      const before = await verify();
      const batch = Array(150).fill({ action: 'vehicle.put', entity: 'vehicle', at: 0 });
      const write = (failing) =>
        inTransaction(server.pool, async (db) => {
          await appendAudit(db, batch);
          if (failing) throw new Error('Rolled back');
        });

      await Promise.all(
        Array.from({ length: 8 }).flatMap(() => [
          scene.openHistory(scene.operator),
          write(false),
          assert.rejects(write(true)),
        ]),
      );
      const verdict = await verify(noted);

      assert.deepEqual([verdict.ok, verdict[name].notedHeadFound], [true, true]);
      assert.deepEqual([verdict.audit.count, verdict.accessLog.count], [before.audit.count + 8 * 151, 3 + 8]);
      assert.equal((await verify('12ab')).error.issues[0].code, 'not_a_hash');
    });
  });
}
