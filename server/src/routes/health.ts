import type { FastifyInstance } from 'fastify';

import type { AppContext } from '../context';
import { ApiError } from '../http/apiError';
import { commonMessages } from '../messages/common';

/** `/healthz` reports that the process is running, and `/readyz` that it can reach the database. */
export function registerHealthRoutes(app: FastifyInstance, { pool }: AppContext): void {
  app.get('/healthz', () => ({ status: 'ok' }));

  app.get('/readyz', async (request) => {
    try {
      await pool.query('select 1');
    } catch (error) {
      request.log.warn({ err: error }, 'readiness check failed');
      throw new ApiError('unavailable', commonMessages.unavailable);
    }
    return { status: 'ok' };
  });
}
