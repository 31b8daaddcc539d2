import { schoolEndpoints } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import { SchoolSettingsForm } from './SchoolSettingsForm';

export function SchoolSettingsScreen(): ReactElement {
  const query = useApiQuery(schoolEndpoints.getSchoolSettings, {});
  return (
    <QuerySnapshot query={query}>{(settings) => <SchoolSettingsForm settings={settings} />}</QuerySnapshot>
  );
}
