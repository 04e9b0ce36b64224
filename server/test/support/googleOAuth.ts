import express, { type Express } from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import type { ServiceAccount } from '../../src/googleServiceAccount.ts';

const CLIENT_EMAIL = 'service@lapful.example';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';

/** Adds Google's token endpoint to `app`. It gives `accessToken` to the returned account only. */
export async function createMockServiceAccount(
  app: Express,
  { origin, scope, accessToken }: Record<'origin' | 'scope' | 'accessToken', string>,
): Promise<ServiceAccount> {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const tokenUrl = `${origin}/token`;
  app.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey, {
      audience: tokenUrl,
      requiredClaims: ['iat', 'exp'],
    });
    const isGranted =
      request.body.grant_type === GRANT_TYPE &&
      payload.iss === CLIENT_EMAIL &&
      payload.scope === scope;
    if (isGranted) {
      response.json({ access_token: accessToken, expires_in: 3600 });
    } else {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });
  return {
    project_id: 'lapful',
    client_email: CLIENT_EMAIL,
    private_key: await exportPKCS8(privateKey),
    token_uri: tokenUrl,
  };
}
