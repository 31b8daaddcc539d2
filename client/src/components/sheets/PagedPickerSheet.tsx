import type { ReactElement } from 'react';

import type { PagedEndpoint, PageItem } from '../../hooks/usePagedQuery';
import { PagedOptionList, type PagedOptionListProps } from './PagedOptionList';
import { Sheet, type SheetProps } from './Sheet';

type PagedPickerSheetProps<E extends PagedEndpoint> = PagedOptionListProps<E> &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

/** Picks from a list that the server searches, such as the roster. It sends no request while closed. */
export function PagedPickerSheet<E extends PagedEndpoint>({
  isOpen,
  onClose,
  title,
  onSelect,
  ...listProps
}: PagedPickerSheetProps<E>): ReactElement {
  function handleSelect(item: PageItem<E>): unknown {
    if (!listProps.isMultiple) onClose();
    return onSelect(item);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} hasDoneButton={listProps.isMultiple} layout="list">
      <PagedOptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}
