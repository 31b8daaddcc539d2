import { roleSchema } from '@bellpack/domain/models/membership';
import { createSchool } from '@bellpack/server/services/schools/createSchool';
import { z } from 'zod';

import type { DevServer } from '../createDevServer';
import { SAMPLE_NAMES } from '../seed/sampleSchool';
import { NEW_SCHOOL, seedEmptySchool } from '../seed/seedEmptySchool';
import { seedSchoolCopy } from '../seed/seedSchool';
import { seedMembership, seedUser } from '../seed/seedUsers';

const membershipRequestSchema = z.object({
  user: z.object({ userId: z.string(), email: z.string(), token: z.string() }),
  schoolId: z.string(),
  roles: z.array(roleSchema),
  rosterEntryId: z.string().optional(),
});

/** Routes through which a test in another process arranges data and reads mail. */
export function registerControlRoutes({ app, context, smtpSink }: DevServer): void {
  app.post('/dev/schools', (request) => {
    const { sampleName } = z.object({ sampleName: z.enum(SAMPLE_NAMES) }).parse(request.body);
    return seedSchoolCopy(context, sampleName);
  });

  app.post('/dev/empty-schools', () => seedEmptySchool(context));

  app.post('/dev/school-invitations', (request) => {
    const { adminEmail } = z.object({ adminEmail: z.string() }).parse(request.body);
    return createSchool(context, NEW_SCHOOL, adminEmail);
  });

  app.post('/dev/users', (request) => {
    const { displayName } = z.object({ displayName: z.string().default('') }).parse(request.body);
    return seedUser(context, displayName);
  });

  app.post('/dev/memberships', (request) => {
    const { user, ...membership } = membershipRequestSchema.parse(request.body);
    return seedMembership(context, user, membership);
  });

  app.get('/dev/mail', (request) => smtpSink.listMail(z.object({ to: z.string() }).parse(request.query).to));
}
