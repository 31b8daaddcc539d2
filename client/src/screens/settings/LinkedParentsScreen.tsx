import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';

export function LinkedParentsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const handleRefresh = useRefresh();
  const { linkedParents } = useActiveSchool().personalData;

  return (
    <Screen onRefresh={handleRefresh}>
      {linkedParents.length === 0 ? (
        <EmptyState
          icon="account-child-outline"
          title={t('linkedParents.emptyTitle')}
          message={t('linkedParents.emptyMessage')}
        />
      ) : (
        <ListSection footer={t('linkedParents.explanation')}>
          {linkedParents.map(({ membershipId, displayName }) => (
            <ListRow
              key={membershipId}
              leading={<Avatar name={displayName} color={selectColor(membershipId)} />}
              title={displayName}
            />
          ))}
        </ListSection>
      )}
      <SyncFooter />
    </Screen>
  );
}
