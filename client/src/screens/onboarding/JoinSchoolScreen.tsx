import type { ReactElement } from 'react';

import type { AppScreenProps } from '../../routes/navigation';
import { JoinSchoolForm } from './JoinSchoolForm';

export function JoinSchoolScreen({ route }: AppScreenProps<'JoinSchool'>): ReactElement {
  const linkParams = route.params ?? {};

  // A link can arrive while the screen is open, and a form reads its defaults only when it mounts.
  return <JoinSchoolForm key={JSON.stringify(linkParams)} linkParams={linkParams} />;
}
