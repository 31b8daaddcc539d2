import type { RecordList } from '@bellpack/domain/imports/importReport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Sheet } from '../../components/sheets/Sheet';
import { RecordSection } from './RecordSection';

interface MissingStudentsProps {
  students: RecordList;
  shouldDeactivate: boolean;
  onChange: (shouldDeactivate: boolean) => void;
}

export function MissingStudents({
  students,
  shouldDeactivate,
  onChange,
}: MissingStudentsProps): ReactElement | null {
  const { t } = useTranslation('adminImports');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (students.count === 0) return null;

  return (
    <>
      <ListSection title={t('missing.title')} footer={t('missing.hint')}>
        <ListRow
          icon="account-question-outline"
          title={t('missing.students', { count: students.count })}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="account-off-outline"
          title={t('missing.deactivate')}
          value={shouldDeactivate}
          onValueChange={onChange}
        />
      </ListSection>
      <Sheet isOpen={isSheetOpen} title={t('missing.title')} onClose={() => setIsSheetOpen(false)}>
        <RecordSection list={students} />
      </Sheet>
    </>
  );
}
