import { isAlertEntity } from '@staffetta/domain/alerts/news';
import { LIMITS } from '@staffetta/domain/limits';
import { answerPull, failedPull, syncAnswer } from '@staffetta/domain/sync/pull';
import { readItem } from '@staffetta/domain/sync/read-item';
import { syncRequestSchema } from '@staffetta/domain/sync/request';
import { json, Router } from 'express';
import pLimit from 'p-limit';

import { ApiError } from '#server/http/api-error.js';
import { parse } from '#server/http/parse.js';
import { findCurrentRevisions } from '#server/interventions/queries.js';

import { countUnread, findReader, readFeed } from './feed-queries.js';
import { pushBatch } from './push.js';
import { findRows } from './row-queries.js';

// Of the pool's ten connections. The rest stay free for alerts and for a medic's look-ups, however many phones sync.
const SYNCS_AT_ONCE = 7;
// A phone gives up after 15 s and asks again. Past this, a busy server would work only for phones that have hung up.
const LONGEST_WAIT_MS = 10_000;

const isAlertLane = ({ items, pull }) => !pull && items.every((item) => isAlertEntity(item?.entity));

export function syncRoutes(context) {
  const { pool, keyring, clock, log } = context;
  const inTurn = pLimit(SYNCS_AT_ONCE);
  const feed = {
    findReader: (reader) => findReader(pool, reader),
    read: (position) => readFeed(pool, position),
    countUnread: (position) => countUnread(pool, position),
    stillCurrent: (records) => findCurrentRevisions(pool, records),
    loadRows: (entity, ids) => findRows({ db: pool, keyring }, { entity, field: 'id', values: ids }),
  };

  async function answer({ items, pull, sentAt }, user, receivedAt) {
    const submissions = items.map(readItem);
    const { results, rebuildable } = await pushBatch(context, { submissions, actor: user, receivedAt, sentAt, pull });

    // A pull that fails must not keep a phone from its verdicts, and so from sending what comes next.
    function giveVerdictsAlone(err) {
      if (results.length === 0) throw err;
      log.error({ err }, 'A pull failed');

      return failedPull(pull);
    }

    const pulled = pull ? await answerPull(pull, { user, rebuildable, feed }).catch(giveVerdictsAlone) : undefined;

    return syncAnswer({ results, pulled, serverTime: receivedAt });
  }

  return Router().post('/sync', json({ limit: LIMITS.requestBytes }), async ({ body, user }, response) => {
    const request = parse(syncRequestSchema, body);
    const receivedAt = new Date(clock.now()).toISOString();

    function task() {
      if (clock.now() - Date.parse(receivedAt) > LONGEST_WAIT_MS) throw new ApiError(503, 'server_error');

      return answer(request, user, receivedAt);
    }

    response.json(await (isAlertLane(request) ? task() : inTurn(task)));
  });
}
