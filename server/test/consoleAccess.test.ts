import { secondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { setModeratorRole } from '../src/modules/moderation/accounts.ts';
import { createConsoleClient, createTestModerator } from './support/consoleClient.ts';
import { advanceClock, createTestUser } from './support/factories.ts';
import { createReportedAlbum, listOwnReports } from './support/reports.ts';
import { anonymous, testContext } from './support/testServer.ts';

async function submitSignIn(email: string, fields = {}) {
  const client = createConsoleClient();
  const code = await client.requestCode(email);
  return { client, response: await client.submitForm('/console/code', { email, code, ...fields }) };
}

describe('console sign-in', () => {
  it('opens the page that the moderator asked for', async () => {
    const { email } = await createTestUser({ isModerator: true });

    const { response } = await submitSignIn(email, { returnPath: '/console/history' });

    expect(response.headers.location).toBe('/console/history');
  });

  it('ignores a returnPath outside the console', async () => {
    const { email } = await createTestUser({ isModerator: true });

    const { response } = await submitSignIn(email, { returnPath: '/terms' });

    expect(response.headers.location).toBe('/console');
  });

  it('sets an HttpOnly cookie for /console only', async () => {
    const { email } = await createTestUser({ isModerator: true });

    const { response } = await submitSignIn(email);

    expect(response.get('Set-Cookie')).toEqual([
      expect.stringMatching(/^lapful_console=.+; Path=\/console; HttpOnly; SameSite=Lax$/),
    ]);
  });

  it('gives an ordinary account no session, even with the correct code', async () => {
    const { email } = await createTestUser();

    const { client, response } = await submitSignIn(email);

    expect(response.status).toBe(403);
    await client.get('/console').expect(303);
  });

  it('shows the form again for a wrong code', async () => {
    const { email } = await createTestUser({ email: 'moderator@example.com', isModerator: true });

    const { response } = await submitSignIn(email, { code: '000000' });

    expect(response.status).toBe(401);
    expect(response.text).toContain('That code isn’t right');
  });

  it('keeps a malformed email in its field', async () => {
    const response = await createConsoleClient().submitForm('/console/sign-in', { email: 'noor@' });

    expect(response.status).toBe(400);
    expect(response.text).toContain('value="noor@"');
  });
});

describe('the console session', () => {
  it('is required on every page, and a moderator’s app token does not replace it', async () => {
    const { owner, report } = await createReportedAlbum();
    const { user } = await createTestModerator();
    const paths = [
      '/console',
      '/console/history',
      '/console/accounts',
      `/console/accounts/${owner.id}`,
      `/console/reports/${report.id}`,
      `/console/reports/${report.id}/media/display`,
    ];

    const responses = await Promise.all(paths.map((path) => user.get(path)));

    for (const response of responses) {
      expect(response.headers.location).toMatch(/^\/console\/sign-in/);
    }
  });

  it('does not authenticate an API request', async () => {
    const { email } = await createTestUser({ isModerator: true });
    const { response } = await submitSignIn(email);

    await anonymous.get('/me').set('Cookie', response.get('Set-Cookie')!).expect(401);
  });

  it('ends on sign-out', async () => {
    const moderator = await createTestModerator();

    await moderator.submitForm('/console/sign-out');

    await moderator.get('/console').expect(303);
  });

  it('ends after 12 hours', async () => {
    const moderator = await createTestModerator();

    await advanceClock(12 * secondsInHour);

    await moderator.get('/console').expect(303);
  });

  it('ends when the role is removed', async () => {
    const moderator = await createTestModerator();

    await setModeratorRole(testContext.db, moderator.user.email, false);

    await moderator.get('/console').expect(303);
  });

  it('ends when the moderator is suspended', async () => {
    const moderator = await createTestModerator();
    const otherModerator = await createTestModerator();

    await otherModerator.applyAccountAction(moderator.user, 'suspended');

    await moderator.get('/console').expect(303);
  });
});

describe('CSRF protection', () => {
  it('leaves a report open when the form has no token', async () => {
    const { holder, report } = await createReportedAlbum();
    const moderator = await createTestModerator();

    await moderator.post(`/console/reports/${report.id}`).send('status=upheld').expect(403);

    expect(await listOwnReports(holder)).toMatchObject([{ status: 'open' }]);
  });

  it('refuses the token of another session', async () => {
    const moderator = await createTestModerator();
    const csrfToken = await createConsoleClient().getCsrfToken();

    const response = await moderator.submitForm('/console/sign-out', { csrfToken });

    expect(response.status).toBe(403);
  });

  it('covers the sign-in form', async () => {
    await anonymous.post('/console/sign-in').send('email=noor@example.com').expect(403);
  });
});

describe('the content security policy', () => {
  it.each(['/console/sign-in', '/privacy'])(
    'allows no script or inline style on %s',
    async (path) => {
      const response = await anonymous.get(path);

      const policy = response.headers['content-security-policy'];
      expect(policy).toContain("default-src 'none'");
      expect(policy).not.toMatch(/script-src|unsafe/);
    },
  );
});
