import type { CourseOptions } from '@bellpack/domain/api/courses';

import type { SchoolContext } from '../../context';
import { listBellSchedules } from '../bellSchedules/bellSchedules';
import { getSchool, listTerms } from '../calendar/loadSchoolCalendar';

export async function getCourseOptions(context: SchoolContext): Promise<CourseOptions> {
  return {
    dayTypes: (await getSchool(context)).dayTypes,
    terms: await listTerms(context),
    bellSchedules: await listBellSchedules(context),
  };
}
