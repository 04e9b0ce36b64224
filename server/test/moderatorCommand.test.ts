import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { DEV_SETTINGS } from '../dev/context.ts';
import { getUserById } from '../src/modules/account/repository.ts';
import { createTestUser } from './support/factories.ts';
import { testContext } from './support/testServer.ts';

function runModeratorCommand(...commandArguments: string[]) {
  const { DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL } = testContext.config;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/moderator.ts', ...commandArguments],
    {
      env: { ...process.env, ...DEV_SETTINGS, DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SMTP_URL },
    },
  );
}

describe('the moderator command', () => {
  it.each([
    { action: 'grant', isModerator: true },
    { action: 'remove', isModerator: false },
  ])('sets isModerator to $isModerator on $action', async ({ action, isModerator }) => {
    const user = await createTestUser({ isModerator: !isModerator });

    await runModeratorCommand(action, user.email.toUpperCase());

    expect(await getUserById(testContext.db, user.id)).toMatchObject({ isModerator });
  });

  it('fails for an email without an account', async () => {
    await expect(runModeratorCommand('grant', 'nobody@example.com')).rejects.toThrow(
      'email nobody@example.com has no account',
    );
  });
});
