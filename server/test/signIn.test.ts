import { randomUUID } from 'node:crypto';

import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { signInCodes } from '../src/db/schema/signInCodes.ts';
import { deleteExpiredCredentialsJob } from '../src/modules/auth/jobs.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import { anonymous, getLatestSignInCode, testContext } from './support/testServer.ts';

const { db, mailCatcher } = testContext;

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email: string) {
  await anonymous.post('/auth/code/request').send({ email }).expect(204);
  return getLatestSignInCode(email);
}

function verifyCode(email: string, code: string, displayName?: string) {
  return anonymous.post('/auth/code/verify').send({ email, code, displayName });
}

async function submitWrongCodes(email: string, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  const attempts = Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode));
  return (await Promise.all(attempts)).map(({ status }) => status).sort();
}

describe('POST /auth/code/request', () => {
  it('responds identically for a known and an unknown email', async () => {
    const { email } = await createTestUser();

    const knownResponse = await anonymous.post('/auth/code/request').send({ email });
    const unknownResponse = await anonymous
      .post('/auth/code/request')
      .send({ email: createEmail() });

    expect([knownResponse.status, knownResponse.text]).toEqual([
      unknownResponse.status,
      unknownResponse.text,
    ]);
  });

  it('writes the mail in the requested language', async () => {
    const email = createEmail();

    await anonymous.post('/auth/code/request').set('Accept-Language', 'es-MX').send({ email });

    expect(mailCatcher.listMail(email)[0]?.subject).toMatch(/^\d{6} es tu código de Lapful$/);
  });

  it('stores only a hash of the code', async () => {
    const email = createEmail();
    await requestCode(email);

    const [row] = await db.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(row?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('returns 429 for the sixth request for one email', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await anonymous.post('/auth/code/request').send({ email });

    expect(response.status).toBe(429);
  });
});

describe('POST /auth/code/verify', () => {
  it('creates an account when displayName is sent', async () => {
    const email = createEmail();
    const { body: tokens } = await verifyCode(email, await requestCode(email), 'Ana').expect(200);

    const response = await anonymous.get('/me').auth(tokens.accessToken, { type: 'bearer' });

    expect(response.body).toMatchObject({ email, displayName: 'Ana', plan: 'free' });
  });

  it('ignores letter case and spaces in the email, and spaces in the code', async () => {
    const { email } = await createTestUser();
    const code = await requestCode(email.toUpperCase());

    const response = await verifyCode(` ${email} `, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('keeps the code usable after account_not_found', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await verifyCode(email, code).expect(404);

    const response = await verifyCode(email, code, 'Ana');

    expect(response.status).toBe(200);
  });

  it('returns account_not_found after the account was deleted', async () => {
    const user = await createTestUser();
    await user.delete('/me').expect(204);

    const response = await verifyCode(user.email, await requestCode(user.email));

    expect(response.body.code).toBe('account_not_found');
  });

  it('accepts the correct code after a wrong one', async () => {
    const { email } = await createTestUser();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 1);

    const response = await verifyCode(email, code);

    expect(response.status).toBe(200);
  });

  it('accepts a code once', async () => {
    const { email } = await createTestUser();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email } = await createTestUser();
    const code = await requestCode(email);
    await advanceClock(601);

    const response = await verifyCode(email, code);

    expect(response.body.code).toBe('code_expired');
  });

  it('refuses a code once a new one was requested', async () => {
    const { email } = await createTestUser();
    vi.spyOn(testContext, 'generateSignInCode')
      .mockReturnValueOnce('111111')
      .mockReturnValueOnce('222222');
    await requestCode(email);
    await requestCode(email);

    const response = await verifyCode(email, '111111');

    expect(response.body.code).toBe('invalid_code');
  });
});

describe('lockout', () => {
  it('starts at the fifth failure, also for parallel attempts', async () => {
    const { email } = await createTestUser();

    const statuses = await submitWrongCodes(email, await requestCode(email), 6);

    expect(statuses).toEqual([401, 401, 401, 401, 429, 429]);
  });

  it('refuses the correct code and gives the time left', async () => {
    const { email } = await createTestUser();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 5);
    await advanceClock(300);

    const response = await verifyCode(email, code).expect(429);

    expect(Math.ceil(response.body.details.retryAfterSeconds / 60)).toBe(10);
  });

  it('keeps the failure count when a new code is requested', async () => {
    const { email } = await createTestUser();
    await submitWrongCodes(email, await requestCode(email), 4);

    const statuses = await submitWrongCodes(email, await requestCode(email), 1);

    expect(statuses).toEqual([429]);
  });

  it('ends after 15 minutes', async () => {
    const { email } = await createTestUser();
    await submitWrongCodes(email, await requestCode(email), 5);
    await advanceClock(901);

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(200);
  });
});

describe('deleteExpiredCredentialsJob', () => {
  it('deletes an unused code a day after it expires', async () => {
    const email = createEmail();
    await requestCode(email);
    await advanceClock(26 * secondsInHour);

    await deleteExpiredCredentialsJob.run(testContext, undefined);

    expect(await db.$count(signInCodes, eq(signInCodes.email, email))).toBe(0);
  });
});
