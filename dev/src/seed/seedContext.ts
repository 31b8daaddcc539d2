import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { SchoolContext } from '@bellpack/server/context';

import type { SchoolDefinition } from './schoolDefinition';

export interface SeedContext extends SchoolContext {
  definition: SchoolDefinition;
  today: CalendarDate;
  /** Returns the id of the record called `name`, generating it on first use. */
  getId(name: string): string;
}
