import path from 'node:path';

import { runEntryPoint, stopOnSignal } from '../src/process.ts';
import { createDevContext } from './context.ts';
import { DATABASE_URL } from './database.ts';
import { startMailCatcher } from './mailCatcher.ts';
import { startDevServer } from './startDevServer.ts';
import { TEST_LOGIN_CODE, TEST_LOGINS } from './testLogins.ts';

const { HOST = 'localhost', PORT = '3000' } = process.env;

await runEntryPoint(async () => {
  const mailCatcher = await startMailCatcher(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  const environment = {
    DATABASE_URL,
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../data/media'),
    LOG_LEVEL: 'warn',
    ...process.env,
  };
  stopOnSignal(await startDevServer(createDevContext(environment, mailCatcher)));

  console.log(`API: ${environment.PUBLIC_URL}`);
  console.log(`Mailbox and controls: ${environment.PUBLIC_URL}/dev`);
  console.log(`Test logins, code ${TEST_LOGIN_CODE}:`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email} (${description})`);
  }
});
