import type { SampleName } from '@bellpack/dev/seed/sampleSchool';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import type { AdminTab } from '../routes/paramLists';
import { launchAppAs } from './launchApp';
import { openAdminTab } from './navigationActions';
import { createClient, createSchool } from './testServer';

/** Launches the app as the admin of a new sample school, on one tab of the admin console. */
export async function launchAdminTab(tab: AdminTab, sampleName?: SampleName) {
  const school = await createSchool(sampleName);
  const phone = await launchAppAs(school.admin);
  await openAdminTab(tab);
  const student = createClient(school.student);

  return {
    school,
    phone,
    student,
    /** Writes as an admin on another phone. */
    otherAdmin: createClient(school.admin),
    resolveStudentDay: async (date: CalendarDate) => resolveSchoolDay(await student.getSchoolData(), date),
  };
}
