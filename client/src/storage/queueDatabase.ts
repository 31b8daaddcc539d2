import { idSchema } from '@bellpack/domain/models/primitives';
import { accountMutationSchema } from '@bellpack/domain/mutations/accountMutations';
import { schoolMutationSchema } from '@bellpack/domain/mutations/schoolMutations';
import { z } from 'zod';

import type { SqliteAdapter } from '../adapters/sqlite';
import { createDatabase } from './database';
import { createJsonTextSchema } from './jsonText';

const QUEUE_FILE_NAME = 'queue.db';

const MIGRATION_1 = `
  CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY,
    mutationId TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL,
    schoolId TEXT,
    mutation TEXT NOT NULL,
    refusalMessage TEXT
  );`;

const baseRowSchema = z.object({
  mutationId: idSchema,
  userId: idSchema,
  /** Set if the API refused the mutation. The row then stays only until the message has been shown. */
  refusalMessage: z.string().nullable(),
});

/** `schoolId` is null for an account mutation. */
export const mutationRowSchema = z.union([
  baseRowSchema.extend({ schoolId: z.null(), mutation: createJsonTextSchema(accountMutationSchema) }),
  baseRowSchema.extend({ schoolId: idSchema, mutation: createJsonTextSchema(schoolMutationSchema) }),
]);
export type QueuedMutation = z.infer<typeof mutationRowSchema>;

export interface QueueDatabase {
  /** Oldest first. */
  readMutations(): Promise<QueuedMutation[]>;
  insertMutation(queuedMutation: QueuedMutation): Promise<void>;
  writeRefusal(mutationId: string, message: string): Promise<void>;
  deleteMutation(mutationId: string): Promise<void>;
  deleteFile(): Promise<void>;
  close(): Promise<void>;
}

export function createQueueDatabase(sqlite: SqliteAdapter): QueueDatabase {
  const { runStatement, selectRows, deleteFile, close } = createDatabase(sqlite, QUEUE_FILE_NAME, [
    MIGRATION_1,
  ]);

  return {
    readMutations: () => selectRows('SELECT * FROM mutations ORDER BY sequence', mutationRowSchema),
    insertMutation: ({ mutationId, userId, schoolId, mutation }) =>
      runStatement('INSERT INTO mutations (mutationId, userId, schoolId, mutation) VALUES (?, ?, ?, ?)', [
        mutationId,
        userId,
        schoolId,
        JSON.stringify(mutation),
      ]),
    writeRefusal: (mutationId, message) =>
      runStatement('UPDATE mutations SET refusalMessage = ? WHERE mutationId = ?', [message, mutationId]),
    deleteMutation: (mutationId) => runStatement('DELETE FROM mutations WHERE mutationId = ?', [mutationId]),
    deleteFile,
    close,
  };
}
