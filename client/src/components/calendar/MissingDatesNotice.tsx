import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { NetworkError } from '../../services/api/errors';
import { Banner } from '../feedback/Banner';
import { LoadingState } from '../feedback/LoadingState';

/** The loading or error state of the `missingDatesQuery` of useCalendarRange. */
export function MissingDatesNotice({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return <LoadingState />;

  return (
    <Banner
      icon="cloud-off-outline"
      title={t('missingDates.title')}
      message={query.error instanceof NetworkError ? t('missingDates.offline') : getErrorMessage(query.error)}
      action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
    />
  );
}
