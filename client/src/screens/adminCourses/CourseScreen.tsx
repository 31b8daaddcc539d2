import { type AdminCourse, courseEndpoints } from '@bellpack/domain/api/courses';
import { type Enrollment, enrollmentEndpoints } from '@bellpack/domain/api/enrollments';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { Sheet } from '../../components/sheets/Sheet';
import { joinDetails } from '../../formatting/joinDetails';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useRosterDetails } from '../../formatting/useRosterDetails';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CourseSummary } from './CourseSummary';
import { EnrollmentForm } from './EnrollmentForm';

const MAX_STUDENT_COUNT_WITHOUT_SEARCH = 12;

export function CourseScreen({ navigation, route }: AdminScreenProps<'AdminCourse'>): ReactElement {
  const { t } = useTranslation(['adminCourses', 'common']);
  const { params } = route;
  const formatDetails = useRosterDetails();
  const { formatEnrollmentDates } = useCourseFormatters();
  const [search, setSearch] = useState('');
  const [selectedEnrollment, setSelectedEnrollment] = useState<Enrollment | null>(null);
  const courseQuery = useApiQuery(courseEndpoints.getCourse, { params });
  const enrollmentsQuery = usePagedQuery(enrollmentEndpoints.listEnrollments, { params, query: { search } });

  function dismissSheet(): void {
    setSelectedEnrollment(null);
    // After a version conflict, reopening the sheet must show the other admin's dates.
    void enrollmentsQuery.refetch();
  }

  function renderEnrollment(enrollment: Enrollment): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={enrollment.name} color={selectColor(enrollment.rosterEntryId)} />}
        title={enrollment.name}
        subtitle={joinDetails(formatDetails(enrollment), formatEnrollmentDates(enrollment))}
        onPress={() => setSelectedEnrollment(enrollment)}
      />
    );
  }

  function renderCourse(course: AdminCourse): ReactElement {
    const isSearchable = search !== '' || course.enrollmentCount > MAX_STUDENT_COUNT_WITHOUT_SEARCH;
    return (
      <PagedList
        query={enrollmentsQuery}
        header={<CourseSummary course={course} />}
        search={
          isSearchable
            ? { label: t('common:actions.search'), value: search, onChangeText: setSearch }
            : undefined
        }
        title={t('enrollment.students')}
        getItemKey={(enrollment) => enrollment.rosterEntryId}
        renderItem={renderEnrollment}
        emptyState={
          <EmptyState
            icon="account-school-outline"
            title={t('course.noStudentsTitle')}
            message={t('course.noStudentsMessage')}
          />
        }
      />
    );
  }

  return (
    <>
      <ScreenHeader>
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('form.editTitle')}
          onPress={() => navigation.navigate('EditCourse', params)}
        />
      </ScreenHeader>
      <QueryContent query={courseQuery}>{renderCourse}</QueryContent>
      {selectedEnrollment && (
        <Sheet isOpen title={selectedEnrollment.name} onClose={dismissSheet}>
          <EnrollmentForm
            courseId={params.courseId}
            enrollment={selectedEnrollment}
            onClose={() => setSelectedEnrollment(null)}
          />
        </Sheet>
      )}
    </>
  );
}
