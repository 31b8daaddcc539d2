import { type AdminBellSchedule, bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { suggestPeriod } from '@bellpack/domain/calendar/suggestPeriod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedRecordState } from '../../components/feedback/DeletedRecordState';
import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { BellScheduleForm } from './BellScheduleForm';

export function EditBellScheduleScreen({ route }: AdminScreenProps<'EditBellSchedule'>): ReactElement {
  const { t } = useTranslation(['adminBells', 'common']);
  const query = useApiQuery(bellScheduleEndpoints.listBellSchedules, {});
  const { bellScheduleId, isCopy } = route.params ?? {};

  function renderForm(bellSchedules: AdminBellSchedule[]): ReactElement {
    const schoolPeriods = bellSchedules.flatMap(({ periods }) => periods);
    if (!bellScheduleId) {
      const periods = [suggestPeriod([], t('common:period', { label: 1 }))];
      return <BellScheduleForm initialValues={{ name: '', periods }} schoolPeriods={schoolPeriods} />;
    }

    const bellSchedule = bellSchedules.find(({ id }) => id === bellScheduleId);
    if (!bellSchedule) return <DeletedRecordState />;
    if (isCopy) {
      const initialValues = {
        name: t('copyName', { name: bellSchedule.name }),
        periods: bellSchedule.periods,
      };
      return <BellScheduleForm initialValues={initialValues} schoolPeriods={schoolPeriods} />;
    }
    return (
      <BellScheduleForm
        initialValues={bellSchedule}
        savedSchedule={bellSchedule}
        schoolPeriods={schoolPeriods}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t(bellScheduleId && !isCopy ? 'editTitle' : 'newTitle')} />
      <QuerySnapshot query={query}>{({ bellSchedules }) => renderForm(bellSchedules)}</QuerySnapshot>
    </>
  );
}
