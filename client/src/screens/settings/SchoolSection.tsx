import { getRosterRole } from '@bellpack/domain/models/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveSchoolRow } from '../../components/account/LeaveSchoolRow';
import { SchoolSwitcherRow } from '../../components/account/SchoolSwitcherRow';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useAppNavigation } from '../../routes/navigation';

export function SchoolSection(): ReactElement {
  const { t } = useTranslation(['settings', 'onboarding']);
  const navigation = useAppNavigation();
  const { roles, rosterEntryId } = useActiveMembership();
  const isStudent = roles.includes('student');
  const isParent = roles.includes('parent');
  const canClaim = getRosterRole(roles) !== null && rosterEntryId === null;

  return (
    <ListSection title={t('school.title')}>
      <SchoolSwitcherRow />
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
  );
}
