import { FIELD_ROLES } from '@staffetta/domain/accounts/roles';
import { presentRow } from '@staffetta/domain/sync/feed';
import { Router } from 'express';

import { loadRows } from '#server/sync/row-queries.js';

import { findAssignedEventIds } from './queries.js';

export function eventRoutes({ pool, keyring }) {
  return Router().get('/events', async ({ user }, response) => {
    const ids = FIELD_ROLES.includes(user.role) ? await findAssignedEventIds(pool, user.id) : [];
    const rows = await loadRows({ db: pool, keyring }, 'event', ids);
    const events = rows.flatMap((row) => presentRow('event', row) ?? []);

    response.json({ events: events.sort((a, b) => b.startAt.localeCompare(a.startAt)) });
  });
}
