import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { ListRow } from '../lists/ListRow';
import { SchoolSwitcherSheet } from './SchoolSwitcherSheet';

export function SchoolSwitcherRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatRoles } = useFormatters();
  const { schoolName, roles } = useActiveMembership();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="school-outline"
        title={schoolName}
        subtitle={formatRoles(roles)}
        accessibilityLabel={t('school.switchLabel', { schoolName })}
        onPress={() => setIsOpen(true)}
      />
      <SchoolSwitcherSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
