import { schoolEndpoints } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { SetupProgress } from './SetupProgress';

/** Renders nothing once every step of the checklist is complete. */
export function SetupReminder(): ReactElement | null {
  const { t } = useTranslation('adminSchool');
  const navigation = useAdminNavigation();
  const { data: checklist } = useApiQuery(schoolEndpoints.getSetupChecklist, {});
  if (!checklist || Object.values(checklist).every(Boolean)) return null;

  return (
    <Card className="gap-4">
      <SetupProgress checklist={checklist} />
      <Button
        variant="secondary"
        icon="format-list-checks"
        label={t('checklist.open')}
        onPress={() => navigation.navigate('SetupChecklist')}
      />
    </Card>
  );
}
