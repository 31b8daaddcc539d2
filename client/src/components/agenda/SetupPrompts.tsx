import { needsLinkedStudent, needsRosterClaim, needsSchoolSetup } from '@bellpack/domain/today/memberViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppNavigation } from '../../routes/navigation';
import { Banner } from '../feedback/Banner';

/** The steps that the user must take before a schedule can be generated. */
export function SetupPrompts(): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const school = useActiveSchool();

  return (
    <>
      {needsSchoolSetup(school) && (
        <Banner
          icon="format-list-checks"
          title={t('prompts.setup.title')}
          message={t('prompts.setup.message')}
          action={{
            label: t('prompts.setup.action'),
            onPress: () => navigation.navigate('Admin', { screen: 'SetupChecklist', initial: false }),
          }}
        />
      )}
      {needsRosterClaim(school) && (
        <Banner
          icon="key-outline"
          title={t('prompts.claim.title')}
          message={t('prompts.claim.message')}
          action={{
            label: t('prompts.claim.action'),
            onPress: () => navigation.navigate('ClaimRosterEntry'),
          }}
          secondaryAction={{
            label: t('prompts.claim.addClass'),
            onPress: () => navigation.navigate('EditEntry'),
          }}
        />
      )}
      {needsLinkedStudent(school) && (
        <Banner
          icon="account-child-outline"
          title={t('prompts.link.title')}
          message={t('prompts.link.message')}
          action={{ label: t('prompts.link.action'), onPress: () => navigation.navigate('LinkedStudents') }}
        />
      )}
    </>
  );
}
