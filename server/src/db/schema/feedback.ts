import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { createdAtColumn, idColumn } from './columns';

export const feedbackKindEnum = pgEnum('feedback_kind', ['bug', 'feature']);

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
