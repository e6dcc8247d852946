import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimitCounters } from '../db/schema/index.ts';
import { rateLimits } from '../limits.ts';
import { ApiError } from './apiError.ts';
import { hashSecret } from './authentication.ts';

type RateLimitName = keyof typeof rateLimits;
type RateLimitErrorCode = 'tooManyAttempts' | 'tooManyRequests';

export function createRateLimitError(
  name: RateLimitName,
  code: RateLimitErrorCode,
  remainingMs: number,
) {
  const { maxCount, windowSeconds } = rateLimits[name];
  return new ApiError(
    code,
    `${name} exceeds the limit of ${maxCount} in ${windowSeconds} seconds`,
    { retryAfterSeconds: Math.max(1, Math.ceil(remainingMs / 1000)) },
  );
}

/** Counters live in PostgreSQL, so a limit holds across processes. Keys are stored hashed. */
function createRateLimiter(pool: Pool, name: RateLimitName) {
  const { maxCount, windowSeconds } = rateLimits[name];
  const store = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  async function incrementCount(key: string, code: RateLimitErrorCode) {
    const counter = await store.penalty(hashSecret(key));
    if (counter.consumedPoints > maxCount) {
      throw createRateLimitError(name, code, counter.msBeforeNext);
    }
  }

  return {
    /** Counts one request, and throws `tooManyRequests` past the limit. */
    countRequest: (key: string) => incrementCount(key, 'tooManyRequests'),

    /**
     * Runs `attempt`, whose result `undefined` counts as a failure. Past the
     * limit, throws `tooManyAttempts` without running it.
     */
    async limitFailures<Result>(
      key: string,
      attempt: () => Promise<Result | undefined>,
    ) {
      let hasFailed = false;
      try {
        // Counted first and refunded, so concurrent guesses cannot pass the limit.
        await incrementCount(key, 'tooManyAttempts');
        const result = await attempt();
        hasFailed = result === undefined;
        return result;
      } finally {
        if (!hasFailed) {
          await store.reward(hashSecret(key));
        }
      }
    },

    clearCount: (key: string) => store.delete(hashSecret(key)),
  };
}

export function createRateLimiters(pool: Pool) {
  return {
    failedPasswords: createRateLimiter(pool, 'failedPasswords'),
    failedResetCodes: createRateLimiter(pool, 'failedResetCodes'),
    failedJoinCodes: createRateLimiter(pool, 'failedJoinCodes'),
    authRequests: createRateLimiter(pool, 'authRequests'),
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;
