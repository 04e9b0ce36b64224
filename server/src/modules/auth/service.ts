import type { AppContext } from '../../context.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError } from '../../http/errors.ts';
import type { Locale } from '../../locale.ts';
import { findUserByEmail } from '../account/repository.ts';
import type { CodeVerification, TokenPair } from './schemas.ts';
import { createSession } from './sessions.ts';
import { redeemSignInCode } from './signInCodes.ts';

/** Signs in. With `displayName`, first creates the account if the email has none. */
export function signInWithCode(
  context: AppContext,
  { email, code, displayName }: CodeVerification,
  locale: Locale,
): Promise<TokenPair> {
  return redeemSignInCode(context, { email, code }, async (tx) => {
    if (displayName !== undefined) {
      await tx.insert(users).values({ email, displayName, locale }).onConflictDoNothing();
    }
    const user = await findUserByEmail(tx, email);
    if (!user) {
      throw new ApiError(
        'account_not_found',
        'email has no account; send displayName to create one',
      );
    }
    return createSession(context, tx, user.id);
  });
}
