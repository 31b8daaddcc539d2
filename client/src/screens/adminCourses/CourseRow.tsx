import type { AdminCourse } from '@bellpack/domain/api/courses';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/display/Avatar';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useAdminNavigation } from '../../routes/navigation';

export function CourseRow({ course }: { course: AdminCourse }): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { formatRoom } = useFormatters();
  const { formatTitle, formatMeetings, formatProblem } = useCourseFormatters();
  const navigation = useAdminNavigation();
  const { id, problem, teachers, enrollmentCount } = course;
  const scheduleLine = problem
    ? formatProblem(problem)
    : joinDetails(formatMeetings(course.meetings), formatRoom(course.room));
  const peopleLine = joinDetails(
    ...teachers.map(({ name }) => name),
    t('course.studentCount', { count: enrollmentCount }),
  );
  const problemTile = (
    <View className="h-10 w-10 items-center justify-center rounded-xl border border-primary">
      <Icon name="alert-outline" size={22} color="primary" />
    </View>
  );

  return (
    <ListRow
      leading={problem ? problemTile : <Avatar name={course.title} color={selectColor(id)} />}
      title={formatTitle(course)}
      subtitle={`${scheduleLine}\n${peopleLine}`}
      onPress={() => navigation.navigate('AdminCourse', { courseId: id })}
    />
  );
}
