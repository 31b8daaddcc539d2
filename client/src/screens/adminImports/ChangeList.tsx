import {
  CHANGE_TYPES,
  type ChangeType,
  type EntityChanges,
  type ImportEntity,
} from '@bellpack/domain/imports/importReport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/icons/Icon';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Sheet } from '../../components/sheets/Sheet';
import { joinDetails } from '../../formatting/joinDetails';
import { RecordSection } from './RecordSection';

const ENTITY_ICONS: Record<ImportEntity, IconName> = {
  students: 'account-school-outline',
  teachers: 'account-tie-outline',
  courses: 'book-open-outline',
  enrollments: 'format-list-checks',
  terms: 'calendar-range-outline',
  dayTypes: 'calendar-sync-outline',
  bellSchedules: 'bell-ring-outline',
  calendarDays: 'calendar-month-outline',
  events: 'calendar-star',
  photos: 'image-outline',
};

interface ChangeListProps {
  title: string;
  changes: readonly EntityChanges[];
}

function listChangeTypes(change: EntityChanges): ChangeType[] {
  return CHANGE_TYPES.filter((type) => change[type].count > 0);
}

export function ChangeList({ title, changes }: ChangeListProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const [selectedChange, setSelectedChange] = useState<EntityChanges | null>(null);

  function formatCount(change: EntityChanges, type: ChangeType): string {
    return t(`changeCounts.${type}`, { count: change[type].count });
  }

  return (
    <>
      <ListSection title={title}>
        {changes.map((change) => (
          <ListRow
            key={change.entity}
            icon={ENTITY_ICONS[change.entity]}
            title={t(`entities.${change.entity}`)}
            subtitle={joinDetails(...listChangeTypes(change).map((type) => formatCount(change, type)))}
            onPress={() => setSelectedChange(change)}
          />
        ))}
      </ListSection>
      {selectedChange && (
        <Sheet isOpen title={t(`entities.${selectedChange.entity}`)} onClose={() => setSelectedChange(null)}>
          {listChangeTypes(selectedChange).map((type) => (
            <RecordSection key={type} title={formatCount(selectedChange, type)} list={selectedChange[type]} />
          ))}
        </Sheet>
      )}
    </>
  );
}
