import path from 'node:path';

import { z } from 'zod';

import { billingConfigShape } from './modules/billing/config.ts';
import { passkeyConfigShape } from './modules/passkeys/config.ts';
import { pushConfigShape } from './modules/push/config.ts';
import { storageConfigSchema } from './storage/config.ts';

const BUNDLED_DEMO_DIRECTORY = path.join(import.meta.dirname, '../demo');

const secretSchema = z.string().min(32);

const baseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  AUTH_SECRET: secretSchema,
  URL_SIGNING_SECRET: secretSchema,

  MEDIA_DIRECTORY: z.string().min(1),
  DEMO_DIRECTORY: z.string().min(1).default(BUNDLED_DEMO_DIRECTORY),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),

  OPERATOR_NAME: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),

  IOS_BUNDLE_ID: z.string().min(1).default('app.lapful'),
  ANDROID_PACKAGE_NAME: z.string().min(1).default('app.lapful'),
  ...billingConfigShape,
  ...pushConfigShape,
  ...passkeyConfigShape,
});

const configSchema = baseConfigSchema.and(storageConfigSchema);

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
