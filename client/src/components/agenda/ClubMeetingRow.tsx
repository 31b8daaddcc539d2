import type { ClubOccurrence } from '@bellpack/domain/schedule/clubOccurrences';
import type { ReactElement } from 'react';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../routes/navigation';
import { ListRow } from '../lists/ListRow';

export function ClubMeetingRow({ occurrence }: { occurrence: ClubOccurrence }): ReactElement {
  const navigation = useAppNavigation();
  const { formatRoom, formatTime } = useFormatters();
  const { club, start, location } = occurrence;

  return (
    <ListRow
      icon="account-group-outline"
      title={club.name}
      subtitle={joinDetails(formatTime(start), formatRoom(location))}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    />
  );
}
