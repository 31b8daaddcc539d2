import { courseEndpoints, type CourseProblemGroup } from '@bellpack/domain/api/courses';
import type { CourseProblemKind } from '@bellpack/domain/schedule/courseProblems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/feedback/QueryContent';
import type { IconName } from '../../components/icons/Icon';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useCourseFormatters } from '../../formatting/useCourseFormatters';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { NoProblemsState } from './NoProblemsState';

const PROBLEM_ICONS: Record<CourseProblemKind, IconName> = {
  noMeeting: 'bell-off-outline',
  unknownPeriod: 'bell-alert-outline',
  unknownDayType: 'calendar-alert-outline',
  missingPeriodGroup: 'call-split',
};

export function CourseProblemsScreen({ navigation }: AdminScreenProps<'CourseProblems'>): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { formatProblem } = useCourseFormatters();
  const query = useApiQuery(courseEndpoints.listCourseProblems, {});

  function renderGroup({ courseIds, ...problem }: CourseProblemGroup): ReactElement {
    return (
      <ListRow
        icon={PROBLEM_ICONS[problem.kind]}
        title={formatProblem(problem)}
        subtitle={t('problems.courseCount', { count: courseIds.length })}
        onPress={() => navigation.navigate('FixCourses', problem)}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {({ groups }) => (
        <GroupedList
          sections={[{ items: groups }]}
          header={groups.length > 0 && <Text color="muted">{t('problems.introduction')}</Text>}
          getItemKey={({ kind, label }) => `${kind}:${label}`}
          renderItem={renderGroup}
          emptyState={<NoProblemsState />}
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}
