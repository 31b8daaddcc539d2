import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../formatting/useFormatters';
import { useAccount } from '../../hooks/useAccount';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useServices } from '../../providers/ServicesProvider';
import { useAppNavigation } from '../../routes/navigation';
import { Button } from '../buttons/Button';
import { Avatar } from '../display/Avatar';
import { CheckRow } from '../lists/CheckRow';
import { ListSection } from '../lists/ListSection';
import { Sheet, type SheetProps } from '../sheets/Sheet';

export function SchoolSwitcherSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { preferences } = useServices();
  const { formatRoles } = useFormatters();
  const memberships = useAccount()?.memberships ?? [];
  const activeSchoolId = useActiveMembership().schoolId;

  function handleSelect(schoolId: string): void {
    onClose();
    preferences.switchSchool(schoolId);
  }

  function handleJoin(): void {
    onClose();
    navigation.navigate('JoinSchool');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('school.switcherTitle')}>
      <ListSection>
        {memberships.map(({ schoolId, schoolName, roles }) => (
          <CheckRow
            key={schoolId}
            leading={<Avatar name={schoolName} color={selectColor(schoolId)} />}
            title={schoolName}
            subtitle={formatRoles(roles)}
            isChecked={schoolId === activeSchoolId}
            onPress={() => handleSelect(schoolId)}
          />
        ))}
      </ListSection>
      <Button variant="secondary" icon="plus" label={t('school.joinAnother')} onPress={handleJoin} />
    </Sheet>
  );
}
