import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and keeps them if a refetch fails, so a form never loses its input. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingState />;
  return (
    <Screen>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}
