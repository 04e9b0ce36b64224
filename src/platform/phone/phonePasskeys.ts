import { create, get, isSupported } from 'react-native-passkeys';

import type { Passkeys } from '../Passkeys';

const IOS_CANCELLATION_CODE = 'ERR_USER_CANCELLED';
// Android names the cause in the message only. NotAllowedError is WebAuthn's name for a cancellation.
const CANCELLATION_PATTERN = /UserCancelled|NoCredentials|NotAllowedError/;

function ignoreCancellation(error: Error & { code?: unknown }): null {
  if (error.code === IOS_CANCELLATION_CODE || CANCELLATION_PATTERN.test(String(error))) {
    return null;
  }
  throw error;
}

export const phonePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getAssertion: (options) => get(options).catch(ignoreCancellation),
};
