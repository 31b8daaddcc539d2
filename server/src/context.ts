// The first parameter of every service. Each service declares the narrowest context that it needs.
import type { Language } from '@bellpack/domain/localization/localizedText';
import type { Role } from '@bellpack/domain/models/membership';
import type { Clock } from '@bellpack/domain/time/clock';
import type pg from 'pg';
import type { Logger } from 'pino';

import { type Database, runTransaction } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PushGateway } from './push/pushGateway';

export interface ServiceContext {
  db: Database;
  clock: Clock;
}

/** A running server's dependencies. Jobs receive this context. */
export interface AppContext extends ServiceContext {
  pool: pg.Pool;
  logger: Logger;
  mailer: Mailer;
  pushGateway: PushGateway;
  /** The address that receives feedback. */
  operatorEmail: string;
}

export interface RequestContext extends AppContext {
  language: Language;
  ipAddress: string;
}

export interface UserContext extends RequestContext {
  userId: string;
  sessionId: string;
}

/** An action on one school, by a member or by an operator command. */
export interface SchoolContext extends ServiceContext {
  schoolId: string;
  timezone: string;
  language: Language;
  /** Null for an operator command. */
  membershipId: string | null;
}

export interface MemberContext extends UserContext, SchoolContext {
  membershipId: string;
  roles: Role[];
  rosterEntryId: string | null;
  schoolRevision: number;
  membershipRevision: number;
}

/** Calls `action` with a copy of `context` whose `db` is a transaction. */
export function runInTransaction<Context extends ServiceContext, Result>(
  context: Context,
  action: (transactionContext: Context) => Promise<Result>,
  options?: Parameters<Database['transaction']>[1],
): Promise<Result> {
  return runTransaction(context.db, (db) => action({ ...context, db }), options);
}
