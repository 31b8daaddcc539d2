import { courseEndpoints } from '@bellpack/domain/api/courses';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { CourseRow } from './CourseRow';

export function CourseListScreen({ navigation }: AdminScreenProps<'AdminCourses'>): ReactElement {
  const { t } = useTranslation('adminCourses');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(courseEndpoints.listCourses, { query: { search } });

  return (
    <PagedList
      query={query}
      header={<Button icon="plus" label={t('list.add')} onPress={() => navigation.navigate('EditCourse')} />}
      search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
      getItemKey={(course) => course.id}
      renderItem={(course) => <CourseRow course={course} />}
      emptyState={
        <EmptyState icon="book-open-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
    />
  );
}
