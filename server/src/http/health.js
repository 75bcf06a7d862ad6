import { Router } from 'express';

import { ApiError } from './api-error.js';

export function healthRoutes({ pool }) {
  const router = Router();

  // Every phone probes this to learn whether it has signal, so it costs no query.
  router.head('/health', (_request, response) => response.status(204).end());

  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1').catch(() => {
      throw new ApiError(503, 'database_unavailable');
    });

    response.json({ ok: true });
  });

  return router;
}
