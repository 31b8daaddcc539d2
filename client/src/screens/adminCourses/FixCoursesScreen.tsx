import { courseEndpoints, type CourseOptions, type CourseProblemGroup } from '@bellpack/domain/api/courses';
import { isSameProblem } from '@bellpack/domain/schedule/courseProblems';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CourseFixForm } from './CourseFixForm';
import { NoProblemsState } from './NoProblemsState';

export function FixCoursesScreen({ route }: AdminScreenProps<'FixCourses'>): ReactElement {
  const optionsQuery = useApiQuery(courseEndpoints.getCourseOptions, {});
  const problemsQuery = useApiQuery(courseEndpoints.listCourseProblems, {});

  function renderForm(options: CourseOptions, groups: CourseProblemGroup[]): ReactElement {
    const group = groups.find((candidate) => isSameProblem(candidate, route.params));
    if (group) return <CourseFixForm group={group} options={options} />;
    return (
      <Screen>
        <NoProblemsState />
      </Screen>
    );
  }

  return (
    <QueryContent query={optionsQuery}>
      {(options) => (
        <QuerySnapshot query={problemsQuery}>{({ groups }) => renderForm(options, groups)}</QuerySnapshot>
      )}
    </QueryContent>
  );
}
