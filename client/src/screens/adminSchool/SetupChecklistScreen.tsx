import { schoolEndpoints, type SetupStep, setupStepSchema } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/display/Card';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Icon } from '../../components/icons/Icon';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { SetupProgress } from './SetupProgress';

export function SetupChecklistScreen({ navigation }: AdminScreenProps<'SetupChecklist'>): ReactElement {
  const { t } = useTranslation('adminSchool');
  const query = useApiQuery(schoolEndpoints.getSetupChecklist, {});
  const pressHandlersByStep: Record<SetupStep, () => void> = {
    bellSchedules: () =>
      query.data?.bellSchedules
        ? navigation.popTo('AdminConsole', { tab: 'bells' })
        : navigation.navigate('EditBellSchedule'),
    terms: () => navigation.navigate('Terms'),
    calendarDays: () => navigation.popTo('AdminConsole', { tab: 'calendar' }),
    roster: () => navigation.popTo('AdminConsole', { tab: 'courses' }),
    courses: () => navigation.navigate('AdminCourses'),
    joinCodes: () => navigation.popTo('AdminConsole', { tab: 'joinCodes' }),
  };

  function renderStep(step: SetupStep, isDone: boolean): ReactElement {
    const title = t(`checklist.steps.${step}`);
    const subtitle = t(`checklist.hints.${step}`);
    return (
      <ListRow
        key={step}
        leading={
          <Icon name={isDone ? 'check-circle' : 'circle-outline'} color={isDone ? 'primary' : 'muted'} />
        }
        title={title}
        subtitle={subtitle}
        accessibilityLabel={joinSpokenParts(
          title,
          t(isDone ? 'checklist.done' : 'checklist.notDone'),
          subtitle,
        )}
        onPress={pressHandlersByStep[step]}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {(checklist) => (
        <Screen onRefresh={query.refetch}>
          <Card>
            <SetupProgress checklist={checklist} />
          </Card>
          <ListSection>
            {setupStepSchema.options.map((step) => renderStep(step, checklist[step]))}
          </ListSection>
        </Screen>
      )}
    </QueryContent>
  );
}
