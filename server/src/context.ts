import type { webcrypto } from 'node:crypto';

import type { Logger } from 'pino';

import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createLogger } from './logger.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';
import { importAccessTokenKey } from './modules/auth/sessions.ts';
import { generateSignInCode } from './modules/auth/signInCodes.ts';
import type { StoreVerifiers } from './modules/billing/storeVerifier.ts';
import { createStoreVerifiers } from './modules/billing/verifiers.ts';
import { listAppOrigins } from './modules/passkeys/relyingParty.ts';
import { createPushSenders } from './modules/push/createPushSenders.ts';
import type { PushSenders } from './modules/push/pushSender.ts';
import { createDiskStorage } from './storage/diskStorage.ts';
import { createS3Storage } from './storage/s3Storage.ts';
import type { Storage } from './storage/storage.ts';

export interface Clock {
  now(): Date;
}

/** Every dependency of the routes and jobs. The development entry and the tests replace some. */
export interface AppContext {
  config: Config;
  logger: Logger;
  db: Database;
  storage: Storage;
  mailer: Mailer;
  storeVerifiers: StoreVerifiers;
  accessTokenKey: Promise<webcrypto.CryptoKey>;
  passkeyOrigins: string[];
  pushSenders: PushSenders;
  clock: Clock;
  generateSignInCode: (email: string) => string;
}

export function createContext(config: Config): AppContext {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    db: createDatabase(config.DATABASE_URL, logger),
    storage:
      config.STORAGE_DRIVER === 's3'
        ? createS3Storage(config)
        : createDiskStorage(config.MEDIA_DIRECTORY),
    mailer: createMailer(config),
    storeVerifiers: createStoreVerifiers(config),
    accessTokenKey: importAccessTokenKey(config.AUTH_SECRET),
    passkeyOrigins: listAppOrigins(config),
    pushSenders: createPushSenders(config),
    clock: { now: () => new Date() },
    generateSignInCode,
  };
}
