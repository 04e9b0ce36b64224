import { webcrypto } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';

import type { AppContext } from '../../context.ts';
import { definePreparedQuery, getSingleRow, type Executor } from '../../db/database.ts';
import { sessions } from '../../db/schema/sessions.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import { generateToken, hashToken } from '../../tokens.ts';
import type { TokenPair } from './schemas.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const IDLE_SESSION_LIFETIME_YEARS = 1;

export interface Caller {
  userId: string;
  sessionId: string;
  isSuspended: boolean;
}

interface NewRefreshToken {
  refreshToken: string;
  refreshTokenHash: string;
  expiresAt: Date;
}

const getCallerQuery = definePreparedQuery((db) =>
  db
    .select({ userId: users.id, sessionId: sessions.id, isSuspended: users.isSuspended })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('get_caller'),
);

/** Given the secret's bytes, jose would import the key again for every request. */
export function importAccessTokenKey(secret: string): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return webcrypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);
}

async function signAccessToken(
  { accessTokenKey, clock }: AppContext,
  sessionId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(await accessTokenKey);
}

function generateRefreshToken(now: Date): NewRefreshToken {
  const refreshToken = generateToken();
  return {
    refreshToken,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addYears(now, IDLE_SESSION_LIFETIME_YEARS),
  };
}

export async function createSession(
  context: AppContext,
  db: Executor,
  userId: string,
): Promise<TokenPair> {
  const { refreshToken, ...values } = generateRefreshToken(context.clock.now());
  const session = await db
    .insert(sessions)
    .values({ userId, ...values })
    .returning()
    .then(getSingleRow);
  return { accessToken: await signAccessToken(context, session.id), refreshToken };
}

/** The presented token stays valid until its successor is used, so a lost response is harmless. */
export async function refreshSession(
  context: AppContext,
  presentedToken: string,
): Promise<TokenPair> {
  const now = context.clock.now();
  const presentedHash = hashToken(presentedToken);
  const { refreshToken, ...values } = generateRefreshToken(now);
  const [session] = await context.db
    .update(sessions)
    .set({ ...values, previousRefreshTokenHash: presentedHash })
    .where(
      and(
        or(
          eq(sessions.refreshTokenHash, presentedHash),
          eq(sessions.previousRefreshTokenHash, presentedHash),
        ),
        gt(sessions.expiresAt, now),
      ),
    )
    .returning();
  if (!session) {
    throw new ApiError('unauthenticated', 'refreshToken matches no session');
  }
  return { accessToken: await signAccessToken(context, session.id), refreshToken };
}

/** Reads the session on every request, so that sign-out and deletion take effect at once. */
export async function authenticateRequest(
  { accessTokenKey, clock, db }: AppContext,
  authorization = '',
): Promise<Caller> {
  const accessToken = authorization.replace(/^Bearer /i, '');
  const { payload } = await jwtVerify(accessToken, await accessTokenKey, {
    algorithms: ['HS256'],
    currentDate: clock.now(),
  }).catch(() => {
    throw new ApiError('unauthenticated', 'access token is missing, invalid or expired');
  });
  const [caller] = await getCallerQuery(db).execute({ sessionId: payload.sub });
  if (!caller) {
    throw new ApiError('unauthenticated', 'session has ended');
  }
  return caller;
}

export async function deleteSession(db: Executor, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteUserSessions(db: Executor, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}
