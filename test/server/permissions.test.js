import { AUDIT_ACTIONS } from '@staffetta/domain/accounts/audit-actions';
import { OPERATIONS } from '@staffetta/domain/operations/index';
import { createApp } from '@staffetta/server/app';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { callRoute, operations, routes } from '../support/permission-table.js';
import { stageEvent } from '../support/staffed-event.js';
import { startTestServer } from '../support/test-server.js';

const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`) : routesOf(handle),
  );

describe('who may do what', () => {
  let server, scene, callers;

  before(async () => {
    server = await startTestServer();
    scene = { server, admin: await server.signedIn('admin'), ...(await stageEvent(server)) };
    callers = {
      signedOut: server,
      outsider: await server.signedIn('operator'),
      outsideCoordinator: await server.signedIn('coordinator'),
      operator: scene.operator,
      teammate: await server.signedIn('operator'),
      coordinator: scene.coordinator,
      admin: await server.signedIn('admin'),
      auditor: await server.signedIn('auditor'),
    };
    await scene.put('assignment', { userId: callers.teammate.id });
  });

  after(() => server.stop());

  async function entriesMadeBy(task) {
    const { rows } = await server.pool.query('SELECT max(position) FROM audit_entries');
    const status = await task();
    const added = await server.pool.query('SELECT action, actor_id FROM audit_entries WHERE position > $1', [
      rows[0].max,
    ]);

    return { status, entries: added.rows };
  }

  async function tryAsEveryone({ allowed, refusal = 403, prepare, audited }, attempt) {
    const actual = {};
    const expected = {};

    for (const [name, caller] of Object.entries(callers)) {
      const input = await prepare?.(scene, caller);
      const { status, entries } = await entriesMadeBy(() => attempt(caller, input));
      const refusals = entries.filter((entry) => entry.action.endsWith('.refused') && entry.actor_id === caller.id);

      for (const { action } of entries) assert.ok(AUDIT_ACTIONS.includes(action), `${action} is not in AUDIT_ACTIONS`);

      actual[name] =
        status < 300 ? { allowed: true, audited: entries.length > 0 } : { status, audited: refusals.length === 1 };

      if (allowed.includes(name)) expected[name] = { allowed: true, audited };
      else expected[name] = name === 'signedOut' ? { status: 401, audited: false } : { status: refusal, audited: true };
    }

    assert.deepEqual(actual, expected);
  }

  it('has a row for every route', () => {
    assert.deepEqual(Object.keys(routes).sort(), routesOf(createApp(server).router).sort());
  });

  it('has a row for every operation', () => {
    const known = Object.entries(OPERATIONS).flatMap(([entity, ops]) =>
      Object.keys(ops).map((op) => `${entity}.${op}`),
    );

    assert.deepEqual(Object.keys(operations).sort(), known.sort());
  });

  for (const [route, row] of Object.entries(routes)) {
    const audited = !/^(GET|HEAD) /.test(route);

    it(route, () =>
      tryAsEveryone({ audited, ...row }, async (caller, input) => (await callRoute(caller, route, input)).status),
    );
  }

  for (const [operation, row] of Object.entries(operations)) {
    it(operation, () =>
      tryAsEveryone({ audited: true, ...row }, async (caller, fields) => {
        const { answer, result } = await scene.submit(caller, ...operation.split('.'), fields);

        return (result ?? answer).status;
      }),
    );
  }
});
