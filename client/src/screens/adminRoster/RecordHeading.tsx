import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';

import { AvatarHeading } from '../../components/display/AvatarHeading';

interface RecordHeadingProps {
  /** Selects the avatar's color. */
  recordId: string;
  name: string;
  details: string;
}

export function RecordHeading({ recordId, name, details }: RecordHeadingProps): ReactElement {
  return <AvatarHeading name={name} color={selectColor(recordId)} details={details} />;
}
