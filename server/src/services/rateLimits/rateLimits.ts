// Call these functions outside any transaction: a count must persist when the request's write rolls back.
import type { ErrorCode } from '@bellpack/domain/api/errors';
import { MILLISECONDS_PER_MINUTE } from '@bellpack/domain/time/timezone';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../../context';
import { DriverError } from '../../db/postgresErrors';
import { ApiError } from '../../http/apiError';
import { accountMessages } from '../../messages/accounts';
import { hashSecret } from '../codes/secrets';
import { RATE_LIMIT_RULES, type RateLimitName } from './rateLimitRules';

const FAILED_GUESS_CODES: ErrorCode[] = ['invalid_credentials', 'invalid_code', 'expired_code'];

export interface RateLimitCounter {
  rule: RateLimitName;
  /** What is counted, such as a user id or an IP address. Only its hash is stored. */
  key: string;
}

function createLimiter({ pool }: AppContext, rule: RateLimitName): RateLimiterPostgres {
  const { maxCount, windowMinutes } = RATE_LIMIT_RULES[rule];
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // The deleteExpiredRecords job does this.
    clearExpiredByTimeout: false,
    keyPrefix: rule,
    points: maxCount,
    duration: minutesToSeconds(windowMinutes),
  });
}

/** Increments `counters` in order. Throws `rate_limited` at the first one that exceeds its rule. */
export async function limitRequests(context: AppContext, counters: RateLimitCounter[]): Promise<void> {
  for (const { rule, key } of counters) {
    try {
      await createLimiter(context, rule).consume(hashSecret(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw new DriverError(error);
      const minuteCount = Math.max(1, Math.ceil(error.msBeforeNext / MILLISECONDS_PER_MINUTE));
      throw new ApiError('rate_limited', accountMessages.rateLimited(minuteCount));
    }
  }
}

async function decrementCounters(context: AppContext, counters: RateLimitCounter[]): Promise<void> {
  try {
    for (const { rule, key } of counters) await createLimiter(context, rule).reward(hashSecret(key));
  } catch (error) {
    throw new DriverError(error);
  }
}

/**
 * Runs `attempt`, and counts it only if it rejects with a wrong password or code. The counters are
 * incremented first and decremented afterwards, so concurrent attempts cannot exceed a limit.
 */
export async function limitFailures<Result>(
  context: AppContext,
  counters: RateLimitCounter[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  await limitRequests(context, counters);
  let isFailedGuess = false;
  try {
    return await attempt();
  } catch (error) {
    isFailedGuess = error instanceof ApiError && FAILED_GUESS_CODES.includes(error.code);
    throw error;
  } finally {
    if (!isFailedGuess) await decrementCounters(context, counters);
  }
}
