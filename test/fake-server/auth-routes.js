import { signInRefusal } from '@staffetta/domain/accounts/account-changes';
import { refreshSchema, registrationSchema, signInSchema } from '@staffetta/domain/accounts/account-schemas';
import { ApiError } from '@staffetta/server/http/api-error';
import { parse } from '@staffetta/server/http/parse';

import { DEMO_HOST } from '../../dev/demo/host.js';
import { addAccount, findAccount } from './accounts.js';

/** Every route declared after these needs an access token. */
export function authRoutes(app, context) {
  const { tables, sessions, logs } = context;

  app.get('/privacy', (_request, response) => {
    const { ORGANISATION, PRIVACY_CONTACT, RETENTION_YEARS } = DEMO_HOST;

    response.json({ organisation: ORGANISATION, contact: PRIVACY_CONTACT, retentionYears: Number(RETENTION_YEARS) });
  });

  app.post('/auth/register', ({ body }, response) => {
    const applicant = parse(registrationSchema, body);

    if (findAccount(context, applicant.email)) throw new ApiError(409, 'email_taken');

    const user = addAccount(context, { ...applicant, status: 'pending' });

    logs.audit({ actorId: user.id, action: 'user.register', entityId: user.id });
    response.status(201).json({ user });
  });

  app.post('/auth/login', ({ body }, response) => {
    const { email, password } = parse(signInSchema, body);
    const user = findAccount(context, email);

    if (tables.get('credentials', user?.id)?.password !== password) throw new ApiError(401, 'wrong_credentials');

    const refusal = signInRefusal(user);

    if (refusal) throw new ApiError(403, refusal.code, refusal);

    logs.audit({ actorId: user.id, action: 'user.signIn', entityId: user.id });
    response.json(sessions.open(user.id));
  });

  app.post('/auth/refresh', ({ body }, response) => {
    const { refusal, ...session } = sessions.refresh(parse(refreshSchema, body).refreshToken);

    if (refusal) throw new ApiError(401, refusal);
    response.json(session);
  });

  app.post('/auth/logout', ({ body }, response) => {
    sessions.close(parse(refreshSchema, body).refreshToken);
    response.status(204).end();
  });

  app.use((request) => {
    const token = request.get('Authorization')?.replace('Bearer ', '');

    request.user = sessions.userOf(token);
    request.sessionId = sessions.readToken(token)?.sessionId;
    if (!request.user) throw new ApiError(401, 'unauthenticated');
  });
}
