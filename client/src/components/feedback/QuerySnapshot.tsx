import { type ReactNode, useState } from 'react';

import { LoadingState } from './LoadingState';
import { QueryContent, type QueryContentProps } from './QueryContent';

/**
 * Renders `children` with the data of the first fetch after mount, and ignores later refetches. An edit form
 * thereby submits the version that its fields came from, even if it shares `query` with a list.
 */
export function QuerySnapshot<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const [snapshot, setSnapshot] = useState<Data>();
  if (snapshot !== undefined) return children(snapshot);
  if (query.isFetchedAfterMount && query.data !== undefined) setSnapshot(query.data);
  return <QueryContent query={query}>{() => <LoadingState />}</QueryContent>;
}
