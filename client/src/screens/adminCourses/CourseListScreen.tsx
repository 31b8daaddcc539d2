import { type AdminCourse, courseEndpoints } from '@bellpack/domain/api/courses';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { useCourseFormatters } from './useCourseFormatters';

export function CourseListScreen({ navigation }: AdminScreenProps<'AdminCourses'>): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { formatTitle, formatSummary, formatProblem } = useCourseFormatters();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(courseEndpoints.listCourses, { query: { search } });

  function openNewCourse(): void {
    navigation.navigate('EditCourse');
  }

  function renderCourse(course: AdminCourse): ReactElement {
    const { id, title, problem, enrollmentCount } = course;
    return (
      <ListRow
        leading={<Avatar name={title} color={selectColor(id)} />}
        title={formatTitle(course)}
        subtitle={joinDetails(
          problem ? formatProblem(problem) : formatSummary(course),
          t('course.studentCount', { count: enrollmentCount }),
        )}
        badge={problem ? t('problems.fix') : undefined}
        onPress={() => navigation.navigate('AdminCourse', { courseId: id })}
      />
    );
  }

  return (
    <>
      <ScreenHeader>
        <IconButton icon="plus" accessibilityLabel={t('list.add')} onPress={openNewCourse} />
      </ScreenHeader>
      <PagedList
        query={query}
        search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
        getItemKey={(course) => course.id}
        renderItem={renderCourse}
        emptyState={
          <EmptyState
            icon="book-open-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.add'), onPress: openNewCourse }}
          />
        }
      />
    </>
  );
}
