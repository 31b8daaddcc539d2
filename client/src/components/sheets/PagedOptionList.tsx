import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PagedEndpoint,
  type PagedRequest,
  type PageItem,
  usePagedQuery,
} from '../../hooks/usePagedQuery';
import type { Option } from '../inputs/option';
import { CheckRow } from '../lists/CheckRow';
import { PagedList } from '../lists/PagedList';
import { Text } from '../text/Text';

export interface PagedOptionListProps<E extends PagedEndpoint> {
  endpoint: E;
  /** The request without `query.search`, which the search field supplies. */
  request: PagedRequest<E>;
  getOption: (item: PageItem<E>) => Option<string>;
  /** Receives the pressed item, whether or not it is selected. */
  onSelect: (item: PageItem<E>) => unknown;
  selectedValues?: readonly string[];
  /** Shows checkboxes, and the sheet stays open after a press. */
  isMultiple?: boolean;
  /** Is shown if the list is empty without a search. */
  emptyMessage?: string;
}

export function PagedOptionList<E extends PagedEndpoint>({
  endpoint,
  request,
  getOption,
  onSelect,
  selectedValues = [],
  isMultiple = false,
  emptyMessage,
}: PagedOptionListProps<E>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(endpoint, { ...request, query: Object.assign({}, request.query, { search }) });
  const renderScrollComponent = useBottomSheetScrollableCreator();

  function renderItem(item: PageItem<E>): ReactElement {
    const { value, label, description } = getOption(item);
    return (
      <CheckRow
        role={isMultiple ? 'checkbox' : 'radio'}
        title={label}
        subtitle={description}
        isChecked={selectedValues.includes(value)}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      search={{ label: t('actions.search'), value: search, onChangeText: setSearch }}
      getItemKey={(item) => getOption(item).value}
      renderItem={renderItem}
      renderScrollComponent={renderScrollComponent}
      emptyState={<Text color="muted">{emptyMessage ?? t('forms.noOptions')}</Text>}
    />
  );
}
