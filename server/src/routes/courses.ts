import { courseEndpoints } from '@bellpack/domain/api/courses';
import { enrollmentEndpoints } from '@bellpack/domain/api/enrollments';

import { defineRoute } from '../http/route';
import { getCourse, listCourses } from '../services/courses/courseQueries';
import { createCourse, deleteCourse, updateCourse } from '../services/courses/courseWrites';
import {
  addEnrollments,
  listEnrollments,
  removeEnrollment,
  updateEnrollment,
} from '../services/courses/enrollments';
import { fixCourses } from '../services/courses/fixCourses';
import { getCourseOptions } from '../services/courses/getCourseOptions';
import { listProblemGroups } from '../services/courses/listProblemGroups';

export const courseRoutes = [
  defineRoute('admin', courseEndpoints.listCourses, (context, { query }) => listCourses(context, query)),
  defineRoute('admin', courseEndpoints.getCourse, (context, { params }) =>
    getCourse(context, params.courseId),
  ),
  defineRoute('admin', courseEndpoints.getCourseOptions, getCourseOptions),
  defineRoute('admin', courseEndpoints.createCourse, (context, { body }) => createCourse(context, body)),
  defineRoute('admin', courseEndpoints.updateCourse, (context, { params, body }) =>
    updateCourse(context, params.courseId, body),
  ),
  defineRoute('admin', courseEndpoints.deleteCourse, (context, { params }) =>
    deleteCourse(context, params.courseId),
  ),
  defineRoute('admin', courseEndpoints.listCourseProblems, async (context) => ({
    groups: await listProblemGroups(context),
  })),
  defineRoute('admin', courseEndpoints.fixCourses, (context, { body }) =>
    fixCourses(context, body.courseIds, body.fix),
  ),
  defineRoute('admin', enrollmentEndpoints.listEnrollments, (context, { params, query }) =>
    listEnrollments(context, params.courseId, query),
  ),
  defineRoute('admin', enrollmentEndpoints.addEnrollments, (context, { params, body }) =>
    addEnrollments(context, params.courseId, body),
  ),
  defineRoute('admin', enrollmentEndpoints.updateEnrollment, (context, { params, body }) =>
    updateEnrollment(context, params, body),
  ),
  defineRoute('admin', enrollmentEndpoints.removeEnrollment, (context, { params }) =>
    removeEnrollment(context, params),
  ),
];
