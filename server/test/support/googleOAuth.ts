import express, { type Express } from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

import type { ServiceAccount } from '../../src/googleServiceAccount.ts';

const CLIENT_EMAIL = 'service@lapful.example';

/** Adds Google's token endpoint to `app`. It gives `accessToken` to the returned account only. */
export async function createMockServiceAccount(
  app: Express,
  { origin, scope, accessToken }: Record<'origin' | 'scope' | 'accessToken', string>,
): Promise<ServiceAccount> {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const tokenUrl = `${origin}/token`;
  app.post('/token', express.urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, publicKey, {
      issuer: CLIENT_EMAIL,
      audience: tokenUrl,
    });
    const status = payload.scope === scope ? 200 : 400;
    response.status(status).json({ access_token: accessToken, expires_in: 3600 });
  });
  return {
    project_id: 'lapful',
    client_email: CLIENT_EMAIL,
    private_key: await exportPKCS8(privateKey),
    token_uri: tokenUrl,
  };
}
