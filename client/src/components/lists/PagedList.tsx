import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { NoResultsState } from '../feedback/NoResultsState';
import { SearchField, type SearchFieldProps } from '../inputs/SearchField';
import { GroupedList, type GroupedListProps } from './GroupedList';

interface PagedListProps<Item> extends Omit<
  GroupedListProps<Item>,
  'sections' | 'onRefresh' | 'onEndReached'
> {
  query: PagedQuery<Item>;
  /** The title above the rows. */
  title?: string;
  /** Adds a search field after `header`. */
  search?: SearchFieldProps;
}

/** A GroupedList that loads the next page of `query` as the user scrolls. */
export function PagedList<Item>({
  query,
  title,
  search,
  header,
  footer,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // An insertion between two requests shifts the offsets, so an item can be on two pages.
  const itemsByKey = new Map(query.data?.map((item) => [listProps.getItemKey(item), item]));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderErrorBanner(onRetry: () => unknown): ReactElement {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(query.error)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    );
  }

  function renderHeader(): ReactElement | null {
    if (!header && !search && !query.isRefetchError) return null;
    return (
      <>
        {header}
        {search && <SearchField {...search} />}
        {query.isRefetchError && renderErrorBanner(query.refetch)}
      </>
    );
  }

  function renderEmptyState(): ReactElement | undefined {
    if (query.isPending || query.isPlaceholderData) return <LoadingState />;
    if (query.data === undefined) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return search?.value.trim() ? <NoResultsState /> : emptyState;
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (query.isFetchNextPageError) return renderErrorBanner(loadNextPage);
    return query.hasNextPage ? (
      <Button variant="text" label={t('actions.showMore')} onPress={loadNextPage} />
    ) : (
      footer
    );
  }

  return (
    <GroupedList
      {...listProps}
      sections={[{ title, items: Array.from(itemsByKey.values()) }]}
      header={renderHeader()}
      emptyState={renderEmptyState()}
      footer={renderFooter()}
      // Inside a sheet, pulling down closes the sheet.
      onRefresh={listProps.renderScrollComponent ? undefined : query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
