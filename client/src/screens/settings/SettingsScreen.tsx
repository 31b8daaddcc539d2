import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useUser } from '../../hooks/useUser';
import type { AppScreenProps } from '../../routes/navigation';
import { PreferencesSection } from './PreferencesSection';
import { SchoolSection } from './SchoolSection';

export function SettingsScreen({ navigation }: AppScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { email } = useUser();

  return (
    <Screen>
      <PreferencesSection />
      <SchoolSection />
      <ListSection title={t('account.title')}>
        <ListRow
          icon="account-outline"
          title={t('profile.title')}
          subtitle={email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Profile')}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </ListSection>
      <SyncFooter />
    </Screen>
  );
}
