import type { School } from '@bellpack/domain/models/school';
import { eq, sql } from 'drizzle-orm';

import { schools } from '../../db/schema/schools';
import { listDistinct } from '../../imports/collections';
import { assertWithinLimit } from '../../imports/limits';
import { type ImportPlan, summarizeChanges } from './importPlan';

/** Adds the day types in `usedDayTypes` that the school lacks. */
export function planDayTypes(school: School, usedDayTypes: readonly (string | null)[]): ImportPlan {
  const dayTypes = listDistinct([...school.dayTypes, ...usedDayTypes]).filter((dayType) => dayType !== null);
  const created = dayTypes.filter((dayType) => !school.dayTypes.includes(dayType));
  if (created.length === 0) return { changes: [], steps: [] };
  assertWithinLimit('dayTypes', dayTypes.length, {});
  return {
    changes: summarizeChanges('dayTypes', { created }, (label) => ({ label })),
    steps: [
      {
        rowCount: 1,
        writeRows: ({ db }) =>
          db
            .update(schools)
            .set({ dayTypes, version: sql`${schools.version} + 1` })
            .where(eq(schools.id, school.id)),
      },
    ],
  };
}
