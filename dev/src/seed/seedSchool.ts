import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@bellpack/domain/time/timezone';
import { runInTransaction, type ServiceContext } from '@bellpack/server/context';
import { schools } from '@bellpack/server/db/schema/schools';
import { loadOperatorContext } from '@bellpack/server/services/schools/loadOperatorContext';

import { issueSampleCodes } from './issueSampleCodes';
import { lakeview } from './lakeview';
import { riverside } from './riverside';
import type { SampleName, SampleSchool } from './sampleSchool';
import type { SchoolDefinition } from './schoolDefinition';
import { seedAnnouncements, seedClubs, seedEvents } from './seedActivities';
import { seedBellSchedules, seedCalendar } from './seedCalendar';
import type { SeedContext } from './seedContext';
import { seedCourses, seedRoster } from './seedRoster';
import { seedLogins } from './seedUsers';

export const SCHOOL_DEFINITIONS: Record<SampleName, SchoolDefinition> = { riverside, lakeview };

const HELPLINES = [
  { name: 'Suicide & Crisis Lifeline', phoneNumber: '988', description: 'Call or text 988' },
];

/** Creates the school of `definition`, with its dates relative to the clock's current date. */
export function seedSchool(
  serviceContext: ServiceContext,
  definition: SchoolDefinition,
): Promise<SampleSchool> {
  return runInTransaction(serviceContext, async (transaction) => {
    const schoolId = randomUUID();
    await transaction.db.insert(schools).values({
      ...definition,
      id: schoolId,
      countryCode: 'US',
      defaultDayType: definition.dayTypes[0],
      helplines: HELPLINES,
    });

    const ids: Record<string, string> = {};
    const context: SeedContext = {
      ...(await loadOperatorContext(transaction, schoolId)),
      definition,
      today: getLocalDate(transaction.clock.getNow(), definition.timezone),
      getId: (name) => (ids[name] ??= randomUUID()),
    };
    await seedBellSchedules(context);
    await seedCalendar(context);
    await seedRoster(context);
    await seedCourses(context);
    const logins = await seedLogins(context);
    await seedClubs(context, logins);
    await seedEvents(context);
    await seedAnnouncements(context, logins.admin);
    return { schoolId, ids, ...logins, ...(await issueSampleCodes(context)) };
  });
}

/** Creates a sample school whose logins have addresses of their own, so that a database can hold many copies. */
export function seedSchoolCopy(context: ServiceContext, sampleName: SampleName): Promise<SampleSchool> {
  const definition = SCHOOL_DEFINITIONS[sampleName];
  return seedSchool(context, {
    ...definition,
    emailDomain: `${randomUUID().slice(0, 8)}.${definition.emailDomain}`,
  });
}
