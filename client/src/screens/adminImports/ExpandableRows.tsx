import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';

const ROW_COUNT_INCREMENT = 50;

interface ExpandableRowsProps {
  initialRowCount: number;
  /** The title of the row that shows more. */
  expandLabel?: string;
  children: ReactElement[];
}

export function ExpandableRows({
  initialRowCount,
  expandLabel,
  children,
}: ExpandableRowsProps): ReactElement {
  const { t } = useTranslation();
  const [addedRowCount, setAddedRowCount] = useState(0);
  const rowCount = initialRowCount + addedRowCount;

  return (
    <>
      {children.slice(0, rowCount)}
      {children.length > rowCount && (
        <ListRow
          icon="chevron-down"
          title={expandLabel ?? t('actions.showMore')}
          value={String(children.length - rowCount)}
          hasChevron={false}
          onPress={() => setAddedRowCount(addedRowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </>
  );
}
