import type { ReactElement } from 'react';

import { AnnouncementForm } from './AnnouncementForm';

export function NewAnnouncementScreen(): ReactElement {
  return <AnnouncementForm />;
}
