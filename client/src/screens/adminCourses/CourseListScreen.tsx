import { courseEndpoints } from '@bellpack/domain/api/courses';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PagedList } from '../../components/lists/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CourseRow } from './CourseRow';

export function CourseListScreen({ navigation }: AdminScreenProps<'AdminCourses'>): ReactElement {
  const { t } = useTranslation('adminCourses');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(courseEndpoints.listCourses, { query: { search } });

  function openNewCourse(): void {
    navigation.navigate('EditCourse');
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
        renderItem={(course) => <CourseRow course={course} />}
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
