import { afterAll, describe, expect, it } from 'vitest';

import { encodeCursor } from '../src/http/cursor.ts';
import { createGoogleVerifier } from '../src/modules/billing/google/googleVerifier.ts';
import {
  apiOperations,
  encodeUrlValue,
  sendOperation,
  type ApiOperation,
} from './support/apiOperations.ts';
import { createAppleSigner } from './support/appStore.ts';
import { createTestModerator } from './support/consoleClient.ts';
import { createTestUser } from './support/factories.ts';
import { installProductionVerifiers } from './support/purchases.ts';
import { startMockPlayStore } from './support/playStore.ts';
import { createReportedAlbum } from './support/reports.ts';
import { createSampleAlbum, createSampleInput } from './support/sampleRequests.ts';
import { testContext } from './support/testServer.ts';

const UUID_PATTERN = /\w{8}(-\w{4}){3}-\w{12}/g;
const UNKNOWN_ID = 'ABCDEF00-0000-4000-8000-000000000000';
const TIMESTAMP = '2024-05-01T10:00:00.000Z';
const LONG_TIME = `10:00:00.${'1'.repeat(500)}`;
const HOLDER_OPERATION_IDS = ['createReport', 'leaveAlbum'];

const MALFORMED_VALUES = ['a\0b', 'a\ud800b', '', 'a'.repeat(5000), UNKNOWN_ID, -1e30, null];
const MALFORMED_VALUES_BY_KIND: Record<string, string[]> = {
  uuid: ['biscuit', '\0', '\ud800'],
  date: ['2023-02-29', '0000-01-01', '\0'],
  enum: ['\0'],
  boolean: ['\0'],
};

// The fake store has no notifications, so those routes need the real verifiers.
const playStore = await startMockPlayStore();
afterAll(playStore.stop);
installProductionVerifiers({
  APP_STORE_ROOT_CERTIFICATE: (await createAppleSigner()).rootCertificate,
});
testContext.storeVerifiers.google = createGoogleVerifier(playStore.settings);

function replaceValue(
  parent: object = {},
  [key, ...keys]: (string | number)[],
  value: unknown,
): object {
  const child = keys.length > 0 ? replaceValue(Reflect.get(parent, key!), keys, value) : value;
  return key === 0 ? [child] : { ...parent, [key!]: child };
}

const albumForReads = await createSampleAlbum();

async function createScenario(operation: ApiOperation) {
  const album = operation.method === 'get' ? albumForReads : await createSampleAlbum();
  const caller = HOLDER_OPERATION_IDS.includes(operation.operationId) ? album.holder : album.owner;
  return { caller, input: await createSampleInput(operation, album) };
}

describe('the API', () => {
  it.each(apiOperations.filter(({ fields }) => fields.length > 0))(
    '$operationId refuses a malformed id or date, and fails on no value of any field',
    async (operation) => {
      const { caller, input } = await createScenario(operation);

      for (const { keys, kind = '' } of operation.fields) {
        const invalidValues = MALFORMED_VALUES_BY_KIND[kind];
        for (const value of invalidValues ?? MALFORMED_VALUES) {
          const { status } = await sendOperation(
            caller,
            operation,
            replaceValue(input, keys, value),
          );

          expect
            .soft(String(status), `${keys}: ${JSON.stringify(value)}`)
            .toMatch(invalidValues ? '400' : /^[24]/);
        }
      }
    },
  );

  it.each(apiOperations.filter(({ fields }) => fields.some(({ kind }) => kind === 'uuid')))(
    '$operationId accepts upper-case UUIDs',
    async (operation) => {
      const { caller, input } = await createScenario(operation);
      const json = JSON.stringify(input).replace(UUID_PATTERN, (id) => id.toUpperCase());

      const response = await sendOperation(caller, operation, JSON.parse(json));

      expect(response.status).toBe(operation.successStatus);
    },
  );

  it.each(apiOperations.filter(({ mediaType }) => mediaType === 'application/json'))(
    '$operationId refuses a body that is not a JSON object',
    async ({ method, pathTemplate }) => {
      const caller = await createTestUser();

      for (const body of ['{"name":', '\0', 'null', '[]']) {
        const response = await caller[method](pathTemplate.replace('{id}', UNKNOWN_ID))
          .type('json')
          .send(body);

        expect.soft(response.status, body).toBe(400);
      }
    },
  );

  it.each([
    ['too few parts', ['2024-05-01']],
    ['a nonexistent date', ['2023-02-29', '10:00', TIMESTAMP, UNKNOWN_ID]],
    ['a time with 500 decimals', ['2024-05-01', LONG_TIME, TIMESTAMP, UNKNOWN_ID]],
    ['a timestamp in year 0', ['0000-01-01T00:00:00.000Z', UNKNOWN_ID]],
    ['a timestamp with 500 decimals', [`2024-05-01T${LONG_TIME}Z`, UNKNOWN_ID]],
    ['a NUL character', [TIMESTAMP, '\0']],
  ])('refuses a cursor with %s', async (_description, sortKey) => {
    const { owner, pet } = albumForReads;
    const cursor = encodeCursor(sortKey);

    await owner.get(`/pets/${pet.id}/photos`).query({ cursor }).expect(400);
    await owner.get(`/pets/${pet.id}/photos`).query({ before: cursor }).expect(400);
    await owner.get('/notifications').query({ cursor }).expect(400);
  });
});

describe('the routes outside the OpenAPI file', async () => {
  const moderator = await createTestModerator();

  it.each([
    '/media/VALUE/VALUE',
    `/media/${UNKNOWN_ID}/display?viewer=VALUE&expires=9&signature=VALUE`,
    '/exports/VALUE/archive?viewer=VALUE&expires=VALUE&signature=VALUE',
    '/invite/VALUE',
    '/terms?lang=VALUE',
    '/privacy?lang=VALUE&lang=VALUE',
    '/support?VALUE',
    '/assets/VALUE',
    '/assets/fonts/VALUE',
    '/.well-known/VALUE',
    '/console/VALUE',
    '/console?page=VALUE',
    '/console?notice=VALUE',
    '/console/history?page=VALUE',
    '/console/sign-in?email=VALUE&returnPath=VALUE',
    '/console/accounts?email=VALUE',
    '/console/accounts/VALUE',
    '/console/reports/VALUE',
    '/console/reports/VALUE/media/display',
    `/console/reports/${UNKNOWN_ID}/media/VALUE`,
  ])('GET %s fails on no value', async (urlTemplate) => {
    for (const value of MALFORMED_VALUES) {
      const response = await moderator.get(urlTemplate.replaceAll('VALUE', encodeUrlValue(value)));

      expect.soft(response.status, JSON.stringify(value)).toBeLessThan(500);
    }
  });

  it.each([
    ['/console/sign-in', 'email=VALUE&returnPath=VALUE'],
    ['/console/code', 'email=noor@example.com&code=VALUE'],
    ['/console/reports/VALUE', 'status=dismissed'],
    ['/console/reports/REPORT_ID', 'status=VALUE'],
    ['/console/reports/REPORT_ID', 'status=dismissed&answerNote=VALUE'],
    ['/console/accounts/VALUE', 'type=suspended'],
    [`/console/accounts/${UNKNOWN_ID}`, 'type=VALUE'],
  ])('POST %s with %s fails on no value', async (pathTemplate, bodyTemplate) => {
    const { report } = await createReportedAlbum();
    const csrfToken = await moderator.getCsrfToken();

    for (const value of MALFORMED_VALUES.map(encodeUrlValue)) {
      const response = await moderator
        .post(pathTemplate.replace('REPORT_ID', report.id).replace('VALUE', value))
        .send(`csrfToken=${csrfToken}&${bodyTemplate.replaceAll('VALUE', value)}`);

      expect.soft(response.status, value).toBeLessThan(500);
    }
  });
});
