import { requiredText } from '@staffetta/domain/fields';
import { Router } from 'express';
import { z } from 'zod';

import { appendAudit, auditEntry } from '#server/audit/trail.js';
import { inTransaction } from '#server/database/transaction.js';
import { parse } from '#server/http/parse.js';

import { saveDevice } from './queries.js';

const deviceSchema = z.object({ token: requiredText(2000).regex(/^[ -~]*$/) });

export function deviceRoutes(context) {
  const { pool, pushGateway } = context;

  return Router().post('/me/device', async ({ body, user }, response) => {
    const { token } = parse(deviceSchema, body);

    await pushGateway.registerDevice(token);
    await inTransaction(pool, async (db) => {
      await saveDevice(db, { token, sessionId: user.sessionId });
      await appendAudit(db, [
        auditEntry(context, { actorId: user.id, action: 'user.registerDevice', entityId: user.id }),
      ]);
    });

    response.status(204).end();
  });
}
