import { getCategoryColor, listCategories } from '@bellpack/domain/clubs/clubCatalog';
import type { Club } from '@bellpack/domain/models/club';
import type { ReactElement } from 'react';

import { AvatarHeading } from '../../components/display/AvatarHeading';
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
    <AvatarHeading
      name={club.name}
      color={getCategoryColor(categories, club.category)}
      details={joinDetails(club.category, status)}
    />
  );
}
