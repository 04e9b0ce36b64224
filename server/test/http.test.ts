import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { parseConfig } from '../src/config.ts';
import { createApp } from '../src/createApp.ts';
import { createLogger, serializeError } from '../src/logger.ts';
import { createSharedAlbum, createTestUser } from './support/factories.ts';
import { anonymous, testContext } from './support/testServer.ts';

describe('error responses', () => {
  it('returns 404 with a code for an unknown route', async () => {
    const response = await anonymous.get('/nothing').expect(404);

    expect(response.body).toEqual({ code: 'not_found', message: 'no route matches GET /nothing' });
  });

  it('names the field and the value that failed validation', async () => {
    const user = await createTestUser();

    const response = await user.patch('/me').send({ displayName: 'a'.repeat(52) });

    expect(response.body.message).toBe('displayName: length 52 exceeds maximum 40');
  });

  it('returns 413 for a JSON body over 100 KB', async () => {
    const response = await anonymous
      .post('/auth/refresh')
      .send({ refreshToken: 'a'.repeat(100_000) });

    expect(response.status).toBe(413);
  });
});

describe('logs', () => {
  it('contain no token, code, email or signature', async () => {
    const { owner, seat, photo } = await createSharedAlbum();
    const { pathname, search, searchParams } = new URL(photo.thumbnailUrl);
    const lines: string[] = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    const client = supertest(createApp({ ...testContext, logger }));

    await client.post('/auth/code/request').send({ email: owner.email });
    await client.get(`/invites/${seat.inviteCode}`).auth(owner.accessToken, { type: 'bearer' });
    await client.get(pathname + search);

    const secrets = [
      owner.email,
      owner.accessToken,
      seat.inviteCode,
      searchParams.get('signature')!,
    ];
    expect(lines).toHaveLength(3);
    expect(secrets.filter((secret) => lines.join().includes(secret))).toEqual([]);
  });

  it('omit the parameters of a failed query', async () => {
    const error = await testContext.db
      .execute(sql`select ${'private caption'} from missing_table`)
      .catch((reason) => reason);

    const entry = JSON.stringify(serializeError(error));

    expect(entry).toContain('missing_table');
    expect(entry).not.toContain('private caption');
  });
});

describe('limit of 100 code requests per IP address', () => {
  it.each([
    ['ignores X-Forwarded-For without a configured proxy', 0, 429],
    ['counts each client behind a configured proxy separately', 1, 204],
  ])('%s', async (_description, TRUSTED_PROXY_COUNT, expectedStatus) => {
    const config = { ...testContext.config, TRUSTED_PROXY_COUNT };
    const client = supertest(
      createApp({ ...testContext, config, mailer: { send: async () => {} } }),
    );
    const requestCodeFrom = (address: string) =>
      client
        .post('/auth/code/request')
        .set('X-Forwarded-For', address)
        .send({ email: `${randomUUID()}@example.com` });
    for (let requestCount = 0; requestCount < 100; requestCount += 1) {
      await requestCodeFrom('192.0.2.1');
    }
    await requestCodeFrom('192.0.2.1').expect(429);

    const response = await requestCodeFrom('192.0.2.2');

    expect(response.status).toBe(expectedStatus);
  });
});

describe('parseConfig', () => {
  it.each(['AUTH_SECRET', 'URL_SIGNING_SECRET'])('has no default for %s', (name) => {
    expect(() => parseConfig({})).toThrow(name);
  });
});
