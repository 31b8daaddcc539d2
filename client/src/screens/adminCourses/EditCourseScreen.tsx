import { courseEndpoints, type CourseOptions } from '@bellpack/domain/api/courses';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { QueryContent } from '../../components/feedback/QueryContent';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CourseForm } from './CourseForm';

export function EditCourseScreen({ route }: AdminScreenProps<'EditCourse'>): ReactElement {
  const { params } = route;
  const optionsQuery = useApiQuery(courseEndpoints.getCourseOptions, {});
  const courseQuery = useApiQuery(courseEndpoints.getCourse, params ? { params } : null);

  function renderForm(options: CourseOptions): ReactElement {
    if (!params) return <CourseForm options={options} />;
    return (
      <QuerySnapshot query={courseQuery}>
        {(course) => <CourseForm options={options} course={course} />}
      </QuerySnapshot>
    );
  }

  return <QueryContent query={optionsQuery}>{renderForm}</QueryContent>;
}
