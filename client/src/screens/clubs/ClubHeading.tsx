import { getCategoryColor, listCategories } from '@bellpack/domain/clubs/clubCatalog';
import type { Club } from '@bellpack/domain/models/club';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useActiveSchool } from '../../hooks/useActiveSchool';

interface ClubHeadingProps {
  club: Club;
  /** The user's relation to `club`, such as "Joined". */
  status?: string;
}

export function ClubHeading({ club, status }: ClubHeadingProps): ReactElement {
  const categories = listCategories(useActiveSchool().schoolData.clubs);
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={club.name} color={getCategoryColor(categories, club.category)} size="large" />
      <View className="flex-1">
        <Text variant="title">{club.name}</Text>
        <Text color="muted">{joinDetails(club.category, status)}</Text>
      </View>
    </View>
  );
}
