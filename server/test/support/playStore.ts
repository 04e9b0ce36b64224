/** Google's token endpoint, Play Developer API and signing keys, on loopback. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const CLIENT_EMAIL = 'play@lapful.example';
const ACCESS_TOKEN = 'play-access-token';
const NOTIFICATION_URL = 'https://lapful.example/store-notifications/google';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.lapful/purchases';

export async function startMockPlayStore() {
  const accountKeys = await generateKeyPair('RS256', { extractable: true });
  const pushKeys = await generateKeyPair('RS256');
  const state = {
    subscriptions: new Map<string, Record<string, unknown>>(),
    acknowledgedTokens: [] as string[],
    tokenRequestCount: 0,
    isFailing: false,
  };

  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  app.get('/certs', async (_request, response) => {
    response.json({ keys: [await exportJWK(pushKeys.publicKey)] });
  });

  app.post('/token', express.urlencoded(), async (request, response) => {
    state.tokenRequestCount += 1;
    const { payload } = await jwtVerify(request.body.assertion, accountKeys.publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
    });
    const isAllowed = payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    response.status(isAllowed ? 200 : 400).json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });

  app.use(PURCHASES_PATH, (request, response, next) => {
    if (state.isFailing) {
      response.sendStatus(503);
    } else if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      response.sendStatus(401);
    } else {
      next();
    }
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = state.subscriptions.get(request.params.token);
    response.status(subscription ? 200 : 400).json(subscription);
  });

  app.post<{ token: string }>(
    `${PURCHASES_PATH}/subscriptions/app.lapful.member.monthly/tokens/:token\\:acknowledge`,
    ({ params: { token } }, response) => {
      state.acknowledgedTokens.push(token);
      state.subscriptions.get(token)!.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.end();
    },
  );

  const settings = {
    apiUrl: url,
    keySetUrl: `${url}/certs`,
    notificationUrl: NOTIFICATION_URL,
    packageName: 'app.lapful',
    productId: 'app.lapful.member.monthly',
    acceptsTestPurchases: false,
    serviceAccount: {
      project_id: 'lapful',
      client_email: CLIENT_EMAIL,
      private_key: await exportPKCS8(accountKeys.privateKey),
      token_uri: `${url}/token`,
    },
  };

  function signPushToken(claims: object = {}, privateKey = pushKeys.privateKey) {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: NOTIFICATION_URL,
      email: CLIENT_EMAIL,
      email_verified: true,
      exp: Date.now() / 1000 + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
  }

  return { state, settings, signPushToken, stop: () => server.close().closeAllConnections() };
}
