import { DEFAULT_LANGUAGE } from '@bellpack/domain/localization/localizedText';
import { idSchema } from '@bellpack/domain/models/primitives';
import { eq } from 'drizzle-orm';

import type { SchoolContext, ServiceContext } from '../../context';
import { schools } from '../../db/schema/schools';

/** Returns the context for an action on `schoolId` that the operator, not a member, performs. */
export async function loadOperatorContext(context: ServiceContext, schoolId: string): Promise<SchoolContext> {
  const [school] = idSchema.safeParse(schoolId).success
    ? await context.db.select().from(schools).where(eq(schools.id, schoolId))
    : [];
  if (!school) throw new Error(`schoolId "${schoolId}" matches no school`);
  return { ...context, schoolId, timezone: school.timezone, language: DEFAULT_LANGUAGE, membershipId: null };
}
