import type { LinkedStudent, SchoolData } from '@bellpack/domain/models/syncData';

/** The props of the sections that Today renders once for each person. */
export interface PersonDayProps {
  schoolData: SchoolData;
  /** Undefined for the user's own day. */
  student?: LinkedStudent;
  /** True if Today shows more than one person. */
  hasMultiplePeople: boolean;
}
