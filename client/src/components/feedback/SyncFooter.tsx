import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** Tells how current the cached data is, such as "Offline · Last updated 7:52 AM". */
export function SyncFooter(): ReactElement {
  const { t } = useTranslation();
  const { formatRecentInstant } = useFormatters();
  const { isOffline, lastUpdatedAt, unsentMutationCount, syncError } = useSyncStatus();
  const now = useNow('minute');
  const isBlocked = isOffline || syncError !== null;

  return (
    <View accessible>
      <View className="flex-row items-center justify-center gap-1">
        {isBlocked && (
          <Icon name={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'} size={18} color="muted" />
        )}
        <Text variant="secondary" className="shrink text-center">
          {joinDetails(
            isBlocked && t(isOffline ? 'syncStatus.offline' : 'syncStatus.failed'),
            lastUpdatedAt && t('syncStatus.lastUpdated', { time: formatRecentInstant(lastUpdatedAt, now) }),
          )}
        </Text>
      </View>
      {isBlocked && unsentMutationCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t('syncStatus.unsentEdits', { count: unsentMutationCount })}
        </Text>
      )}
    </View>
  );
}
