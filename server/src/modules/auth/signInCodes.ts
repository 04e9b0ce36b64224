import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { signInCodes } from '../../db/schema/signInCodes.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { Locale } from '../../locale.ts';
import { createSignInMail } from './signInMail.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;
const EMAIL_RATE_LIMIT: RateLimit = {
  name: 'code_requests_per_email',
  maxCount: 5,
  windowSeconds: 15 * 60,
};
const IP_RATE_LIMIT: RateLimit = {
  name: 'code_requests_per_ip',
  maxCount: 100,
  windowSeconds: 60 * 60,
};

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
function hashCode({ config }: AppContext, email: string, code: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(`${email}:${code}`).digest('hex');
}

function createLockoutError(lockedUntil: Date, now: Date): ApiError {
  return new ApiError(
    'email_locked',
    `email is locked after ${MAX_FAILURE_COUNT} failed attempts`,
    {
      details: {
        retryAfterSeconds: differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
      },
    },
  );
}

async function recordFailure(
  tx: Transaction,
  email: string,
  failureCount: number,
  now: Date,
): Promise<ApiError> {
  if (failureCount < MAX_FAILURE_COUNT) {
    await tx.update(signInCodes).set({ failureCount }).where(eq(signInCodes.email, email));
    return new ApiError('invalid_code', 'code does not match');
  }
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  await tx
    .update(signInCodes)
    .set({ failureCount: 0, lockedUntil })
    .where(eq(signInCodes.email, email));
  return createLockoutError(lockedUntil, now);
}

export async function sendSignInCode(
  context: AppContext,
  { email, locale, ipAddress = '' }: { email: string; locale: Locale; ipAddress?: string },
): Promise<void> {
  await consumeRateLimit(context, IP_RATE_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_RATE_LIMIT, email);

  const code = context.generateSignInCode(email);
  const values = {
    codeHash: hashCode(context, email, code),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  try {
    await context.mailer.send(email, createSignInMail(code, locale));
  } catch (error) {
    await refundRateLimit(context, EMAIL_RATE_LIMIT, email);
    throw error;
  }
}

/** Checks `code` and runs `onVerified`. If `onVerified` throws, the code stays usable. */
export async function redeemSignInCode<Result>(
  context: AppContext,
  { email, code }: { email: string; code: string },
  onVerified: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const now = context.clock.now();
  // Refusals are returned instead of thrown, so that the failure count commits.
  const result = await context.db.transaction(async (tx) => {
    const [storedCode] = await tx
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
      .for('update');
    if (storedCode?.lockedUntil && storedCode.lockedUntil > now) {
      return createLockoutError(storedCode.lockedUntil, now);
    }
    if (!storedCode || storedCode.expiresAt <= now) {
      return new ApiError('code_expired', 'code has expired or was already used');
    }
    if (storedCode.codeHash !== hashCode(context, email, code)) {
      return recordFailure(tx, email, storedCode.failureCount + 1, now);
    }
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    return onVerified(tx);
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
