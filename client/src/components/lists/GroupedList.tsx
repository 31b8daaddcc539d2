import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/spacing';
import { useBottomInset } from '../layout/useBottomInset';
import { type RefreshHandler, useRefreshControl } from '../layout/useRefreshControl';
import { Text } from '../text/Text';
import { CellKeyContext } from './cellKeyContext';
import { buildListCells, type ItemSection, type ListCell } from './listCells';

export interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'onEndReached' | 'renderScrollComponent'
> {
  sections: readonly ItemSection<Item>[];
  getItemKey: (item: Item) => string;
  /** Returns a row. Rows are recycled, so they must not keep state about `item`. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Is shown if no section has items. */
  emptyState?: ReactElement;
  onRefresh?: RefreshHandler;
}

/** A virtualized page with the look of ListSections. It scrolls, so it replaces Screen. */
export function GroupedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  footer,
  emptyState,
  onRefresh,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    if (cell.type === 'title') {
      return (
        <Text variant="section" className="pb-1.5">
          {cell.title}
        </Text>
      );
    }
    const cornerClass = `${cell.isFirst ? 'rounded-t-xl' : ''} ${cell.isLast ? 'rounded-b-xl' : ''}`;
    return (
      <View className={cell.isLast ? 'pb-4' : 'pb-0'}>
        <View className={`overflow-hidden bg-surface ${cornerClass}`}>
          <View className={cell.isLast ? '-mb-px' : 'mb-0'}>
            <CellKeyContext value={cell.key}>{renderItem(cell.item)}</CellKeyContext>
          </View>
        </View>
      </View>
    );
  }

  return (
    <FlashList
      testID="grouped-list"
      data={buildListCells(sections, getItemKey)}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={<View className={`gap-3 pt-2 ${header ? 'pb-4' : ''}`}>{header}</View>}
      ListFooterComponent={footer ? <View className="gap-4 pb-4">{footer}</View> : null}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      // A filter or a new first row must not move the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}
