import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntroduction } from '../../components/forms/FormIntroduction';
import type { IconName } from '../../components/icons/Icon';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import type { about } from '../../locales/en/about';

interface PrivacySection {
  name: keyof typeof about.privacy.sections;
  topics: { name: keyof typeof about.privacy.topics; icon: IconName }[];
}

const SECTIONS: PrivacySection[] = [
  {
    name: 'stored',
    topics: [
      { name: 'account', icon: 'account-outline' },
      { name: 'schoolRecords', icon: 'school-outline' },
      { name: 'activity', icon: 'gesture-tap' },
    ],
  },
  {
    name: 'visibility',
    topics: [
      { name: 'admins', icon: 'shield-account-outline' },
      { name: 'parents', icon: 'account-child-outline' },
      { name: 'advisors', icon: 'account-group-outline' },
      { name: 'operator', icon: 'server-outline' },
    ],
  },
  {
    name: 'phone',
    topics: [
      { name: 'offline', icon: 'cellphone' },
      { name: 'notifications', icon: 'bell-outline' },
      { name: 'pictures', icon: 'image-outline' },
    ],
  },
  {
    name: 'choices',
    topics: [
      { name: 'signOut', icon: 'logout' },
      { name: 'leaveSchool', icon: 'exit-run' },
      { name: 'deleteAccount', icon: 'trash-can-outline' },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('about');
  return (
    <Screen>
      <FormIntroduction
        icon="shield-lock-outline"
        title={t('privacy.heading')}
        message={t('privacy.message')}
      />
      {SECTIONS.map((section) => (
        <ListSection key={section.name} title={t(`privacy.sections.${section.name}`)}>
          {section.topics.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.topics.${name}.title`)}
              subtitle={t(`privacy.topics.${name}.text`)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
