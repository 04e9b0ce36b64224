import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;
const RENEWAL_MARGIN_SECONDS = 300;

/** A setting that holds the text of a Google service account's JSON key file. */
export const serviceAccountSchema = z
  .string()
  .transform((text, refinement): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      refinement.addIssue('expected the JSON of a service account key');
      return z.NEVER;
    }
  })
  .pipe(
    z.object({
      project_id: z.string(),
      client_email: z.string(),
      private_key: z.string(),
      token_uri: z.url(),
    }),
  );

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessToken {
  value: string;
  renewAtMs: number;
}

async function requestAccessToken(account: ServiceAccount, scope: string): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    const body = await response.text();
    throw new Error(`${account.token_uri} responded with status ${response.status}: ${body}`);
  }
  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    renewAtMs: Date.now() + (token.expires_in - RENEWAL_MARGIN_SECONDS) * 1000,
  };
}

/** Returns a function that yields an OAuth token for `scope`, reused until shortly before expiry. */
export function createAccessTokenProvider(
  account: ServiceAccount,
  scope: string,
): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    if (!token || token.renewAtMs <= Date.now()) {
      token = await requestAccessToken(account, scope);
    }
    return token.value;
  };
}
