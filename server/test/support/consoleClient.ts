import supertest from 'supertest';

import type { Report } from '../../src/modules/reports/schemas.ts';
import { createTestUser, type TestUser } from './factories.ts';
import { getLatestSignInCode, testContext } from './testServer.ts';

/** An HTTP client that keeps cookies, and submits console forms with their CSRF token. */
export function createConsoleClient() {
  const agent = supertest.agent(testContext.config.PUBLIC_URL);

  async function getCsrfToken() {
    const { text } = await agent.get('/console/sign-in');
    return /name="csrfToken" value="(.+?)"/.exec(text)![1];
  }

  async function submitForm(path: string, fields = {}) {
    const csrfToken = await getCsrfToken();
    return agent
      .post(path)
      .type('form')
      .send({ csrfToken, ...fields });
  }

  async function requestCode(email: string) {
    await submitForm('/console/sign-in', { email });
    return getLatestSignInCode(email);
  }

  return Object.assign(agent, { getCsrfToken, submitForm, requestCode });
}

/** A console client that is signed in as a new moderator, whose app client is `user`. */
export async function createTestModerator() {
  const user = await createTestUser({ displayName: 'Noor', isModerator: true });
  const client = createConsoleClient();
  const code = await client.requestCode(user.email);
  await client.submitForm('/console/code', { email: user.email, code });

  return Object.assign(client, {
    user,
    answerReport: (report: Report, status: string, answerNote = '') =>
      client.submitForm(`/console/reports/${report.id}`, { status, answerNote }),
    applyAccountAction: (account: TestUser, type: string) =>
      client.submitForm(`/console/accounts/${account.id}`, { type }),
  });
}

export function listLinkedReportIds(html: string) {
  return [...html.matchAll(/href="\/console\/reports\/([\w-]+)"/g)].map(([, id]) => id);
}
