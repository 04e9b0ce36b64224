import { describe, expect, it } from 'vitest';

import { sessions } from '../src/db/schema/sessions.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import { anonymous, testContext } from './support/testServer.ts';

function refreshTokens(refreshToken: string) {
  return anonymous.post('/auth/refresh').send({ refreshToken });
}

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const user = await createTestUser();
    await advanceClock(901);

    const response = await user.get('/me');

    expect(response.status).toBe(401);
  });

  it('stops working at sign-out', async () => {
    const user = await createTestUser();
    await user.delete('/auth/session').expect(204);

    const response = await user.get('/me');

    expect(response.status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a working access token after the first has expired', async () => {
    const user = await createTestUser();
    await advanceClock(901);
    const { body: tokens } = await refreshTokens(user.refreshToken).expect(200);

    const response = await anonymous.get('/me').auth(tokens.accessToken, { type: 'bearer' });

    expect(response.body.id).toBe(user.id);
  });

  it('stores neither the presented nor the new token in plain text', async () => {
    const user = await createTestUser();

    const { body: tokens } = await refreshTokens(user.refreshToken).expect(200);

    const storedText = JSON.stringify(await testContext.db.select().from(sessions));
    expect(storedText).not.toContain(user.refreshToken);
    expect(storedText).not.toContain(tokens.refreshToken);
  });

  it('accepts a token again while its successor is unused', async () => {
    const user = await createTestUser();
    await refreshTokens(user.refreshToken).expect(200);

    const response = await refreshTokens(user.refreshToken);

    expect(response.status).toBe(200);
  });

  it('refuses a token once its successor has been used', async () => {
    const user = await createTestUser();
    const { body: successor } = await refreshTokens(user.refreshToken).expect(200);
    await refreshTokens(successor.refreshToken).expect(200);

    const response = await refreshTokens(user.refreshToken);

    expect(response.status).toBe(401);
  });

  it.each([
    ['/auth/session', 200],
    ['/auth/sessions', 401],
  ])('on another device, after DELETE %s, returns %i', async (path, expectedStatus) => {
    const user = await createTestUser();
    const otherDevice = await createSession(testContext, testContext.db, user.id);
    await user.delete(path).expect(204);

    const response = await refreshTokens(otherDevice.refreshToken);

    expect(response.status).toBe(expectedStatus);
  });
});
