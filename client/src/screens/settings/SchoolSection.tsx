import { getRosterRole } from '@bellpack/domain/models/membership';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useAppNavigation } from '../../routes/navigation';
import { LeaveSchoolRow } from './LeaveSchoolRow';
import { SchoolSwitcherSheet } from './SchoolSwitcherSheet';

export function SchoolSection(): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding']);
  const navigation = useAppNavigation();
  const { formatRoles } = useFormatters();
  const { schoolName, roles, rosterEntryId } = useActiveMembership();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isStudent = roles.includes('student');
  const isParent = roles.includes('parent');
  const canClaim = getRosterRole(roles) !== null && rosterEntryId === null;

  return (
    <>
      <ListSection title={t('school.title')}>
        <ListRow
          icon="school-outline"
          title={schoolName}
          subtitle={formatRoles(roles)}
          accessibilityLabel={t('school.switchLabel', { schoolName })}
          onPress={() => setIsSwitcherOpen(true)}
        />
        {canClaim && (
          <ListRow
            icon="key-outline"
            title={t('onboarding:claim.title')}
            onPress={() => navigation.navigate('ClaimRosterEntry')}
          />
        )}
        {isStudent && (
          <ListRow
            icon="account-child-outline"
            title={t('linkedParents.title')}
            onPress={() => navigation.navigate('LinkedParents')}
          />
        )}
        {isParent && (
          <ListRow
            icon="account-child-outline"
            title={t('linkedStudents.title')}
            onPress={() => navigation.navigate('LinkedStudents')}
          />
        )}
        {!isStudent && !isParent && (
          <ListRow
            icon="account-child-outline"
            title={t('school.addParentRole')}
            subtitle={t('school.addParentRoleHint')}
            onPress={() => navigation.navigate('JoinSchool', { role: 'parent' })}
          />
        )}
        <ListRow
          icon="plus"
          title={t('school.joinAnother')}
          onPress={() => navigation.navigate('JoinSchool')}
        />
        <LeaveSchoolRow />
      </ListSection>
      <SchoolSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
