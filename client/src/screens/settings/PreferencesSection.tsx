import { languagePreferenceSchema, themeSchema } from '@bellpack/domain/models/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useUser } from '../../hooks/useUser';
import { useAppNavigation } from '../../routes/navigation';
import { ChoiceRow } from './ChoiceRow';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const saveAccountMutation = useAccountMutation();
  const user = useUser();

  return (
    <ListSection title={t('preferences.title')}>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('preferences.theme')}
        value={user.theme}
        values={themeSchema.options}
        getLabel={(theme) => t(`preferences.themes.${theme}`)}
        onSelect={(theme) => saveAccountMutation({ type: 'setTheme', theme })}
      />
      <ChoiceRow
        icon="translate"
        title={t('preferences.language')}
        value={user.language}
        values={languagePreferenceSchema.options}
        getLabel={(language) => t(`preferences.languages.${language}`)}
        onSelect={(language) => saveAccountMutation({ type: 'setLanguage', language })}
      />
      <ListRow
        icon="bell-outline"
        title={t('preferences.notifications')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListSection>
  );
}
