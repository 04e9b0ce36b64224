import type * as WebAuthn from '@simplewebauthn/server';

import { ApiError } from '../../http/errors.ts';

/** The library and its certificate parsers are large, so they load on first use. */
export function loadWebAuthn(): Promise<typeof WebAuthn> {
  return import('@simplewebauthn/server');
}

/** The library throws a plain `Error` for every check that a response fails. */
export function throwInvalidPasskey(cause: unknown): never {
  throw new ApiError(
    'invalid_passkey',
    'response is malformed, or its challenge, origin, relying party, flags or counter is invalid',
    { cause },
  );
}
