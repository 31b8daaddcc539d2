import { matchesSearchQuery } from '@bellpack/domain/localization/searchText';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResultsState } from '../feedback/NoResultsState';
import type { Option, OptionValue } from '../inputs/option';
import { SearchField } from '../inputs/SearchField';
import { GroupedList } from '../lists/GroupedList';

interface SearchableOptionListProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

export function SearchableOptionList<Value extends OptionValue>({
  options,
  renderOption,
}: SearchableOptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const items = options.filter(({ label, description = '' }) =>
    matchesSearchQuery(searchText, [label, description]),
  );

  return (
    <GroupedList
      sections={[{ items }]}
      getItemKey={(option) => String(option.value)}
      renderItem={renderOption}
      renderScrollComponent={renderScrollComponent}
      header={<SearchField label={t('actions.search')} value={searchText} onChangeText={setSearchText} />}
      emptyState={<NoResultsState />}
    />
  );
}
