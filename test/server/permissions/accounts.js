import { randomUUID } from 'node:crypto';

import { stageEvent } from '../../support/staffed-event.js';
import { TEST_PASSWORD as password } from '../../support/test-server.js';
import { ANYONE, SIGNED_IN } from './callers.js';

const application = () => ({
  email: `${randomUUID()}@example.org`,
  password,
  fullName: 'Anna Neri',
  profession: 'volunteer',
});

const someone = ({ server }) => server.signedIn('operator');
const applicant = async ({ server }) => (await server.post('/auth/register', application())).body.user;

const someoneAfter = (action) => async (scene) => {
  const user = await someone(scene);

  return { ...user, ...(await scene.admin.post(`/users/${user.id}/${action}`)).body };
};

const erasureRequest = async (scene) => (await someoneAfter('erasure-request')(scene)).erasureRequest;

const adminOn = (subject, body) => ({
  allowed: ['admin'],
  prepare: async (scene) => ({ params: await subject(scene), body }),
});

const openWith = (subject) => ({
  allowed: ANYONE,
  prepare: async (scene) => ({ body: { ...(await subject(scene)), newPassword: password } }),
});

export const routes = {
  'GET /health': { allowed: ANYONE },
  'HEAD /health': { allowed: ANYONE },
  'GET /privacy': { allowed: ANYONE },

  'POST /auth/register': openWith(application),
  'POST /auth/login': openWith(someone),
  'POST /auth/refresh': { ...openWith(someone), audited: false },
  'POST /auth/logout': openWith(someone),
  'POST /auth/reset-password': openWith(someoneAfter('reset-code')),

  'GET /me': { allowed: SIGNED_IN },
  'PATCH /me': { allowed: SIGNED_IN, prepare: () => ({ body: { locale: 'it' } }) },
  'POST /me/password': {
    allowed: SIGNED_IN,
    prepare: () => ({ body: { currentPassword: password, newPassword: password } }),
  },
  'POST /me/erasure-request': { allowed: SIGNED_IN },

  'GET /users': { allowed: ['admin', 'coordinator', 'outsideCoordinator'] },
  'GET /users/:id': adminOn(someone),
  'POST /users/:id/approve': adminOn(applicant, { role: 'operator' }),
  'POST /users/:id/reject': adminOn(applicant, { reason: 'Not on the register' }),
  'POST /users/:id/suspend': adminOn(someone),
  'POST /users/:id/restore': adminOn(someoneAfter('suspend')),
  'POST /users/:id/role': adminOn(someone, { role: 'auditor' }),
  'POST /users/:id/rename': adminOn(someone, { fullName: 'Anna Neri' }),
  'POST /users/:id/sign-out': adminOn(someone),
  'POST /users/:id/reset-code': adminOn(someone),
  'POST /users/:id/erasure-request': adminOn(someone),

  'GET /erasure-requests': { allowed: ['admin'] },
  'POST /erasure-requests/:id/carry-out': adminOn(erasureRequest, { reason: 'Records are kept by law' }),
  'POST /erasure-requests/:id/refuse': adminOn(erasureRequest, { reason: 'A claim is open' }),

  'GET /uncoordinated-events': { allowed: ['admin'] },
  'POST /events/:id/coordinator': {
    allowed: ['admin'],
    async prepare({ server, admin, coordinator }) {
      const other = await stageEvent(server);

      await admin.post(`/users/${other.coordinator.id}/suspend`);

      return { params: other.event, body: { userId: coordinator.id } };
    },
  },
};
