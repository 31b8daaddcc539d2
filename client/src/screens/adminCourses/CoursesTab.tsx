import { rosterEndpoints, type RosterOverview } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAdminNavigation } from '../../routes/navigation';

export function CoursesTab(): ReactElement {
  const { t } = useTranslation(['adminCourses', 'adminMembers', 'common']);
  const navigation = useAdminNavigation();
  const query = useApiQuery(rosterEndpoints.getRosterOverview, {});

  function renderOverview(overview: RosterOverview): ReactElement {
    return (
      <Screen onRefresh={query.refetch}>
        <ListSection title={t('overview.coursesSection')}>
          <ListRow
            icon="book-open-outline"
            title={t('overview.allCourses')}
            value={String(overview.courseCount)}
            onPress={() => navigation.navigate('AdminCourses')}
          />
          <ListRow
            icon="alert-outline"
            title={t('problems.title')}
            value={overview.problemCourseCount === 0 ? t('common:none') : undefined}
            badge={overview.problemCourseCount}
            onPress={() => navigation.navigate('CourseProblems')}
          />
        </ListSection>
        <ListSection title={t('overview.peopleSection')} footer={t('overview.peopleFooter')}>
          <ListRow
            icon="account-school-outline"
            title={t('common:audiences.student')}
            value={String(overview.studentCount)}
            onPress={() => navigation.navigate('Roster', { role: 'student' })}
          />
          <ListRow
            icon="human-male-board"
            title={t('common:audiences.teacher')}
            value={String(overview.teacherCount)}
            onPress={() => navigation.navigate('Roster', { role: 'teacher' })}
          />
          <ListRow
            icon="account-multiple-outline"
            title={t('adminMembers:list.title')}
            value={String(overview.memberCount)}
            onPress={() => navigation.navigate('Members')}
          />
        </ListSection>
        <ListSection title={t('overview.setupSection')}>
          <ListRow
            icon="file-import-outline"
            title={t('overview.importRoster')}
            onPress={() => navigation.navigate('Import', { kind: 'roster' })}
          />
          <ListRow
            icon="printer-outline"
            title={t('overview.printSlips')}
            onPress={() => navigation.navigate('PrintSlips')}
          />
        </ListSection>
      </Screen>
    );
  }

  return <QueryContent query={query}>{renderOverview}</QueryContent>;
}
