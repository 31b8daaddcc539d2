import { languageSchema } from '@bellpack/domain/localization/localizedText';
import { devicePlatformSchema } from '@bellpack/domain/models/device';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { sessions, userIdColumn } from './accounts';
import { idColumn } from './columns';

export const devicePlatformEnum = pgEnum('device_platform', devicePlatformSchema.enum);
export const deviceLanguageEnum = pgEnum('device_language', languageSchema.enum);

/** A push token belongs to one session, so ending the session ends its pushes. */
export const devices = pgTable(
  'devices',
  {
    ...idColumn,
    ...userIdColumn,
    sessionId: uuid()
      .notNull()
      .unique('devices_session_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    pushToken: text().notNull().unique('devices_push_token_unique'),
    platform: devicePlatformEnum().notNull(),
    language: deviceLanguageEnum().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
