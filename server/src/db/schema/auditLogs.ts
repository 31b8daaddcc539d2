import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import { bigint, boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { createdAtColumn } from './columns';
import { memberships } from './memberships';
import { schoolIdColumn } from './schools';

export const auditLogs = pgTable(
  'audit_logs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...schoolIdColumn,
    /** Null for an operator command, and after the admin deletes their account. */
    actorMembershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    isOperatorAction: boolean().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.schoolId, table.id), index().on(table.actorMembershipId)],
);
