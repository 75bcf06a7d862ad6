import { decideAccountChange } from '@staffetta/domain/accounts/account-changes';
import { profileSchema, reasonSchema, roleSchema } from '@staffetta/domain/accounts/account-schemas';
import { searchPeople, staffDirectory } from '@staffetta/domain/accounts/search-people';
import { ApiError } from '@staffetta/server/http/api-error';
import { parse } from '@staffetta/server/http/parse';

import { onlyFor, requireRow } from './access.js';

const CHANGES = { approve: roleSchema, reject: reasonSchema, suspend: null, restore: null };

export function userRoutes(app, { tables, sessions, logs }) {
  const withStatus = (status) => tables.all('account').filter((user) => !status || user.status === status);

  app.get('/users', onlyFor('admin', 'coordinator'), ({ query, user }, response) => {
    const accounts = withStatus(query.status);

    response.json({ users: user.role === 'admin' ? accounts : searchPeople(staffDirectory(accounts)) });
  });

  app.get('/me', ({ user }, response) => response.json({ user: tables.get('account', user.id), erasureRequest: null }));

  app.patch('/me', ({ user, body }, response) => {
    const edited = { ...tables.get('account', user.id), ...parse(profileSchema, body) };

    logs.audit({ actorId: user.id, action: 'user.editProfile', entityId: user.id });
    response.json({ user: tables.put('account', edited) });
  });

  for (const [change, schema] of Object.entries(CHANGES)) {
    app.post(`/users/:id/${change}`, onlyFor('admin'), ({ params, body, user: admin }, response) => {
      const user = requireRow(tables, 'account', params.id);
      const admins = withStatus('approved').filter(({ role }) => role === 'admin').length;
      const { standing, refusal } = decideAccountChange(user, { change, ...(schema && parse(schema, body)) }, admins);

      if (refusal) throw new ApiError(409, refusal);
      if (standing.status === 'suspended') sessions.suspend(user.id);

      logs.audit({ actorId: admin.id, action: `user.${change}`, entityId: user.id });
      response.json({ user: tables.put('account', { ...user, ...standing }) });
    });
  }
}
