import type { RosterRole } from '@bellpack/domain/models/membership';
import type { CourseProblem } from '@bellpack/domain/schedule/courseProblems';

import { CourseListScreen } from '../../screens/adminCourses/CourseListScreen';
import { CourseProblemsScreen } from '../../screens/adminCourses/CourseProblemsScreen';
import { CourseScreen } from '../../screens/adminCourses/CourseScreen';
import { EditCourseScreen } from '../../screens/adminCourses/EditCourseScreen';
import { EnrollStudentsScreen } from '../../screens/adminCourses/EnrollStudentsScreen';
import { FixCoursesScreen } from '../../screens/adminCourses/FixCoursesScreen';
import { EditJoinCodeScreen } from '../../screens/adminJoinCodes/EditJoinCodeScreen';
import { JoinCodeScreen } from '../../screens/adminJoinCodes/JoinCodeScreen';
import { MemberScreen } from '../../screens/adminMembers/MemberScreen';
import { MembersScreen } from '../../screens/adminMembers/MembersScreen';
import { EditRosterEntryScreen } from '../../screens/adminRoster/EditRosterEntryScreen';
import { RosterEntryScreen } from '../../screens/adminRoster/RosterEntryScreen';
import { RosterScreen } from '../../screens/adminRoster/RosterScreen';
import type { RouteRegistry } from '../routeRegistry';

export type AdminPeopleParamList = {
  AdminCourses: undefined;
  AdminCourse: { courseId: string };
  EditCourse: { courseId: string } | undefined;
  EnrollStudents: { courseId: string };
  CourseProblems: undefined;
  FixCourses: CourseProblem;
  Roster: { role: RosterRole };
  RosterEntry: { rosterEntryId: string };
  EditRosterEntry: { role: RosterRole; rosterEntryId?: string };
  Members: undefined;
  Member: { membershipId: string };
  JoinCode: { joinCodeId: string };
  EditJoinCode: { joinCodeId: string } | undefined;
};

export const adminPeopleRoutes: RouteRegistry<AdminPeopleParamList> = {
  AdminCourses: { component: CourseListScreen, titleKey: 'adminCourses:list.title' },
  AdminCourse: { component: CourseScreen, titleKey: 'adminCourses:course.title' },
  EditCourse: { component: EditCourseScreen, titleKey: 'adminCourses:course.title' },
  EnrollStudents: { component: EnrollStudentsScreen, titleKey: 'adminCourses:enrollment.add' },
  CourseProblems: { component: CourseProblemsScreen, titleKey: 'adminCourses:problems.title' },
  FixCourses: { component: FixCoursesScreen, titleKey: 'adminCourses:problems.fixTitle' },
  Roster: { component: RosterScreen, titleKey: 'adminRoster:title' },
  RosterEntry: { component: RosterEntryScreen, titleKey: 'adminRoster:title' },
  EditRosterEntry: { component: EditRosterEntryScreen, titleKey: 'adminRoster:title' },
  Members: { component: MembersScreen, titleKey: 'adminMembers:list.title' },
  Member: { component: MemberScreen, titleKey: 'adminMembers:title' },
  JoinCode: { component: JoinCodeScreen, titleKey: 'adminJoinCodes:title' },
  EditJoinCode: { component: EditJoinCodeScreen, titleKey: 'adminJoinCodes:title' },
};
