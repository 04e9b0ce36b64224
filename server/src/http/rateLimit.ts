import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../context.ts';
import { computeHmac } from '../tokens.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter({ db }: AppContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Subjects are emails, IP addresses and user ids, so only their keyed hash is stored. */
function hashSubject({ config }: AppContext, subject: string): string {
  return computeHmac(config.AUTH_SECRET, subject);
}

/** Counts one attempt by `subject`. Takes its own connection, so call it outside a transaction. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError(
      'rate_limited',
      `${limit.name} exceeds ${limit.maxCount} per ${limit.windowSeconds} seconds`,
      {
        details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
      },
    );
  }
}

/** Reverses one `consumeRateLimit`, for an attempt that turned out not to count. */
export async function refundRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
}
