import { feedbackKindSchema } from '@bellpack/domain/api/feedback';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { createdAtColumn, idColumn } from './columns';

export const feedbackKindEnum = pgEnum('feedback_kind', feedbackKindSchema.enum);

export const feedback = pgTable(
  'feedback',
  {
    ...idColumn,
    ...userIdColumn,
    kind: feedbackKindEnum().notNull(),
    text: text().notNull(),
    appVersion: text().notNull(),
    deviceModel: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);
