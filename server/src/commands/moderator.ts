import { z } from 'zod';

import { parseConfig } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { createLogger } from '../logger.ts';
import { emailSchema } from '../modules/auth/schemas.ts';
import { setModeratorRole } from '../modules/moderation/accounts.ts';
import { runEntryPoint } from '../process.ts';

const argumentsSchema = z.tuple([z.enum(['grant', 'remove']), emailSchema]);

await runEntryPoint(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new Error('Usage: npm run moderator -- <grant|remove> <email>');
  }
  const [action, email] = parsedArguments.data;
  const config = parseConfig(process.env);
  const db = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
  await setModeratorRole(db, email, action === 'grant');
  await db.$client.end();
  console.log(
    action === 'grant'
      ? `${email} can now sign in at ${config.PUBLIC_URL}/console.`
      : `${email} is no longer a moderator.`,
  );
});
