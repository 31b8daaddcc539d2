import type { AdminCourse } from '@bellpack/domain/api/courses';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { AvatarHeading } from '../../components/display/AvatarHeading';
import { Banner } from '../../components/feedback/Banner';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useAdminNavigation } from '../../routes/navigation';

export function CourseSummary({ course }: { course: AdminCourse }): ReactElement {
  const { t } = useTranslation(['adminCourses', 'adminRoster']);
  const { formatRoom } = useFormatters();
  const { formatTitle, formatMeetings, formatProblem } = useCourseFormatters();
  const navigation = useAdminNavigation();
  const { id: courseId, meetings, problem } = course;

  return (
    <View className="gap-4">
      <AvatarHeading
        color={selectColor(courseId)}
        name={formatTitle(course)}
        details={joinDetails(
          formatRoom(course.room),
          t('course.studentCount', { count: course.enrollmentCount }),
        )}
      />
      {problem && (
        <Banner
          tone="warning"
          title={formatProblem(problem)}
          message={t(
            problem.kind === 'missingPeriodGroup'
              ? 'problems.unconfirmedTime'
              : 'problems.missingFromSchedules',
          )}
          action={{
            label: t('problems.fix'),
            onPress: () => navigation.navigate('EditCourse', { courseId }),
          }}
        />
      )}
      <ListSection>
        {meetings.length > 0 && (
          <ListRow
            icon="bell-outline"
            title={formatMeetings(meetings)}
            subtitle={course.periodGroup ?? undefined}
          />
        )}
        <ListRow
          icon="calendar-range-outline"
          title={course.terms.map(({ name }) => name).join(', ') || t('course.allYear')}
        />
        {course.teachers.map((teacher) => (
          <ListRow
            key={teacher.id}
            icon="human-male-board"
            title={teacher.name}
            value={teacher.active ? undefined : t('adminRoster:inactive')}
            onPress={() => navigation.navigate('RosterEntry', { rosterEntryId: teacher.id })}
          />
        ))}
      </ListSection>
      <Button
        icon="account-plus-outline"
        label={t('enrollment.add')}
        onPress={() => navigation.navigate('EnrollStudents', { courseId })}
      />
    </View>
  );
}
