import { type ReactNode, useState } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { LoadingState } from './LoadingState';
import { QueryContent } from './QueryContent';

interface FormQueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * QueryContent for the record of an edit form. It skips a cached result and ignores later refetches,
 * so the `version` that the form sends is the one that its initial values came from.
 */
export function FormQueryContent<Data>({ query, children }: FormQueryContentProps<Data>): ReactNode {
  const [initialData, setInitialData] = useState<Data>();
  if (initialData !== undefined) return children(initialData);
  if (query.isFetchedAfterMount && query.data !== undefined) setInitialData(query.data);
  return <QueryContent query={query}>{() => <LoadingState />}</QueryContent>;
}
