import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { JoinCodeDetails } from './JoinCodeDetails';

export function JoinCodeScreen({ navigation, route }: AdminScreenProps<'JoinCode'>): ReactElement {
  const { t } = useTranslation('adminJoinCodes');
  const { params } = route;
  const query = useApiQuery(joinCodeEndpoints.getJoinCode, { params });
  return (
    <QueryContent query={query}>
      {(joinCode) => (
        <Screen onRefresh={query.refetch}>
          <ScreenHeader>
            {joinCode.status !== 'revoked' && (
              <IconButton
                icon="pencil-outline"
                accessibilityLabel={t('edit')}
                onPress={() => navigation.navigate('EditJoinCode', params)}
              />
            )}
          </ScreenHeader>
          <JoinCodeDetails joinCode={joinCode} />
        </Screen>
      )}
    </QueryContent>
  );
}
