import type { Endpoint, EndpointRequest, EndpointResponse } from '@bellpack/domain/api/endpoint';
import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import { hashKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { useServices } from '../providers/ServicesProvider';
import { useSessionData } from '../providers/SessionDataProvider';
import { addSchoolId, type ScopedRequest } from '../services/api/scopedRequest';
import { useDebouncedValue } from './useDebouncedValue';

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
  { isEnabled = true, initialOffset = 0 }: { isEnabled?: boolean; initialOffset?: number } = {},
): PagedQuery<PageItem<E>> {
  const { api } = useServices();
  const schoolId = useSessionData().membership?.schoolId;
  const search = useDebouncedValue(request.query?.search?.trim(), SEARCH_DEBOUNCE_MILLISECONDS);
  const listKey = hashKey([endpoint.path, buildRequest({ search: undefined })]);

  function buildRequest(pageQuery: Partial<PageQuery>): EndpointRequest<E> {
    return addSchoolId<E>({ ...request, query: { ...request.query, ...pageQuery } }, schoolId);
  }

  return useInfiniteQuery({
    queryKey: [listKey, search],
    queryFn: ({ pageParam: offset, signal }): Promise<Page<PageItem<E>>> =>
      api.callEndpoint(endpoint, buildRequest({ search, offset }), { signal }),
    initialPageParam: initialOffset,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The previous results stay on screen during a search, but not when the school or a filter changes.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === listKey ? previousData : undefined,
    enabled: isEnabled,
  });
}
