import { CONSOLE_ROLES } from '@staffetta/domain/accounts/roles';
import { pageSchema } from '@staffetta/server/audit/log-page';
import { refuseLogChange } from '@staffetta/server/audit/refusals';
import { parse } from '@staffetta/server/http/parse';

import { onlyFor } from './access.js';

const CHAINS = { '/audit': 'auditEntry', '/access-logs': 'accessLog' };

export function logRoutes(app, { tables }) {
  for (const [path, chain] of Object.entries(CHAINS)) {
    app.get(path, onlyFor(...CONSOLE_ROLES), ({ query }, response) => {
      const { limit, cursor = Infinity, from, to } = parse(pageSchema, query);
      const found = tables
        .all(chain)
        .map((entry, index) => ({ ...entry, position: index + 1 }))
        .filter(({ position, at }) => position < cursor && (!from || at >= from) && (!to || at < to))
        .filter((entry) => Object.entries(query).every(([field, value]) => !(field in entry) || entry[field] === value))
        .reverse();
      const entries = found.slice(0, limit);

      response.json({ entries, cursor: found.length > limit ? String(entries.at(-1).position) : null });
    });

    for (const method of ['put', 'patch', 'delete']) app[method](`${path}*`, refuseLogChange);
  }
}
