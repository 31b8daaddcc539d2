import type { ServiceContext } from '@bellpack/server/context';
import { createSchool } from '@bellpack/server/services/schools/createSchool';

import type { SampleUser } from './sampleSchool';
import { seedUser } from './seedUsers';

export const NEW_SCHOOL = {
  name: 'Hillcrest High',
  timezone: 'America/Los_Angeles',
  countryCode: 'US',
  regionCode: null,
};

/** Creates a school as the `create-school` command does, and returns its admin. */
export async function seedEmptySchool(context: ServiceContext): Promise<SampleUser & { schoolId: string }> {
  const admin = await seedUser(context, 'Pat Morgan');
  return { ...admin, ...(await createSchool(context, NEW_SCHOOL, admin.email)) };
}
