import type { Endpoint, EndpointResponse } from '@bellpack/domain/api/endpoint';
import type { Page } from '@bellpack/domain/api/paging';
import { hashKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useServices } from '../providers/ServicesProvider';
import { useDebouncedValue } from './useDebouncedValue';
import { type ScopedRequest, useRequestScope } from './useRequestScope';

const SEARCH_DEBOUNCE_MILLISECONDS = 250;

export interface PagedEndpoint extends Endpoint {
  query: z.ZodObject;
  response: z.ZodType<Page<unknown>>;
}

export type PageItem<E extends PagedEndpoint> = EndpointResponse<E>['items'][number];

export type PagedRequest<E extends PagedEndpoint> = Omit<ScopedRequest<E>, 'query'> & {
  query?: Omit<z.input<E['query']>, 'offset'> & { search?: string };
};

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads an online-only list page by page. `request.query.search` is debounced. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  request: PagedRequest<E>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): PagedQuery<PageItem<E>> {
  const { api } = useServices();
  const addSchoolId = useRequestScope<E>();
  const search = useDebouncedValue(request.query?.search?.trim(), SEARCH_DEBOUNCE_MILLISECONDS);
  const listKey = hashKey([
    endpoint.path,
    addSchoolId({ ...request, query: { ...request.query, search: '' } }),
  ]);

  return useInfiniteQuery({
    queryKey: [listKey, search],
    queryFn: ({ pageParam: offset, signal }): Promise<Page<PageItem<E>>> =>
      api.callEndpoint(endpoint, addSchoolId({ ...request, query: { ...request.query, search, offset } }), {
        signal,
      }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The previous results stay on screen during a search, but not when the school or a filter changes.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === listKey ? previousData : undefined,
    enabled: isEnabled,
  });
}
