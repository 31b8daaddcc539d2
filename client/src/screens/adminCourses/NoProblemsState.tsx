import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';

export function NoProblemsState(): ReactElement {
  const { t } = useTranslation('adminCourses');
  return (
    <EmptyState
      icon="check-circle-outline"
      title={t('problems.emptyTitle')}
      message={t('problems.emptyMessage')}
    />
  );
}
