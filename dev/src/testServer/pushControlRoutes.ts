import { pushDeliveries } from '@bellpack/server/db/schema/announcements';
import { deliverAnnouncements } from '@bellpack/server/services/announcements/deliverAnnouncements';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { DevServer } from '../createDevServer';

const statusRequestSchema = z.object({
  token: z.string(),
  status: z.enum(['delivered', 'failed', 'rejected', 'unregistered']),
});

/** Routes through which a test in another process reads and controls the fake push gateway. */
export function registerPushControlRoutes({ app, context, pushGateway }: DevServer): void {
  app.get('/dev/pushes', (request) => {
    const { token } = z.object({ token: z.string() }).parse(request.query);
    return pushGateway.listPushes(token);
  });

  app.put('/dev/push-status', (request, reply) => {
    const { status, token } = statusRequestSchema.parse(request.body);
    pushGateway.setStatus(status, token);
    return reply.code(204).send();
  });

  // Makes the next attempt without its retry delay. The clock stays unchanged, because tests share it.
  app.post('/dev/push-attempts', async (request, reply) => {
    const { announcementId } = z.object({ announcementId: z.string() }).parse(request.body);
    await context.db
      .update(pushDeliveries)
      .set({ nextAttemptAt: context.clock.getNow() })
      .where(eq(pushDeliveries.announcementId, announcementId));
    await deliverAnnouncements(context);
    return reply.code(204).send();
  });
}
