import { parseConfig } from '../src/config.ts';
import { createContext, type AppContext } from '../src/context.ts';
import { generateSignInCode } from '../src/modules/auth/signInCodes.ts';
import { listAppOrigins } from '../src/modules/passkeys/relyingParty.ts';
import { createAdjustableClock, type AdjustableClock } from './clock.ts';
import { fakeStoreVerifier } from './fakeStoreVerifier.ts';
import { createFakePushSender, type FakePushSender } from './fakePushSender.ts';
import type { MailCatcher } from './mailCatcher.ts';
import { isTestLogin, TEST_LOGIN_CODE } from './testLogins.ts';

export interface DevContext extends AppContext {
  clock: AdjustableClock;
  mailCatcher: MailCatcher;
  fakePushSender: FakePushSender;
}

/** Values for the settings that production requires from its operator. */
export const DEV_SETTINGS = {
  AUTH_SECRET: 'development-only-authentication-secret',
  URL_SIGNING_SECRET: 'development-only-url-signing-secret',
  MAIL_FROM: 'Lapful <hello@lapful.example>',
  OPERATOR_NAME: 'Example Pets Ltd',
  SUPPORT_EMAIL: 'support@lapful.example',
};

/** The production dependencies, with stand-ins for the clock, external services and test logins. */
export function createDevContext(
  environment: NodeJS.ProcessEnv,
  mailCatcher: MailCatcher,
): DevContext {
  const { PREVIEW_URL = 'http://localhost:8081' } = environment;
  const config = parseConfig({ ...DEV_SETTINGS, ...environment, SMTP_URL: mailCatcher.smtpUrl });
  const fakePushSender = createFakePushSender();
  return {
    ...createContext(config),
    mailCatcher,
    fakePushSender,
    pushSenders: { ios: fakePushSender, android: fakePushSender },
    passkeyOrigins: [...listAppOrigins(config), PREVIEW_URL],
    clock: createAdjustableClock(),
    storeVerifiers: { apple: fakeStoreVerifier, google: fakeStoreVerifier },
    generateSignInCode: (email) => (isTestLogin(email) ? TEST_LOGIN_CODE : generateSignInCode()),
  };
}
