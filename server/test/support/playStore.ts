/** Google's token endpoint, Play Developer API and signing keys, on loopback. */
import { createServer } from 'node:http';

import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { createMockServiceAccount } from './googleOAuth.ts';
import { listenOnLoopback } from './loopback.ts';

const ACCESS_TOKEN = 'play-access-token';
const NOTIFICATION_URL = 'https://lapful.example/store-notifications/google';
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.lapful/purchases';

export async function startMockPlayStore() {
  const pushKeys = await generateKeyPair('RS256');
  const state = {
    subscriptions: new Map<string, Record<string, unknown>>(),
    acknowledgedTokens: [] as string[],
    tokenRequestCount: 0,
    isFailing: false,
  };

  const app = express().post('/token', (_request, _response, next) => {
    state.tokenRequestCount += 1;
    next();
  });
  const server = createServer(app);
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const serviceAccount = await createMockServiceAccount(app, {
    origin,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
    accessToken: ACCESS_TOKEN,
  });

  app.get('/certs', async (_request, response) => {
    response.json({ keys: [await exportJWK(pushKeys.publicKey)] });
  });

  app.use(PURCHASES_PATH, (request, response, next) => {
    if (state.isFailing) {
      const error = { code: 503, message: 'The service is currently unavailable.' };
      response.status(503).json({ error });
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
      Object.assign(state.subscriptions.get(token)!, {
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        outOfAppPurchaseContext: undefined,
      });
      response.end();
    },
  );

  const settings = {
    apiUrl: origin,
    keySetUrl: `${origin}/certs`,
    notificationUrl: NOTIFICATION_URL,
    packageName: 'app.lapful',
    productId: 'app.lapful.member.monthly',
    acceptsTestPurchases: false,
    serviceAccount,
  };

  function signPushToken(claims: object = {}, privateKey = pushKeys.privateKey) {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: NOTIFICATION_URL,
      email: serviceAccount.client_email,
      email_verified: true,
      exp: Date.now() / 1000 + 3600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
  }

  return { state, settings, signPushToken, stop: () => server.close().closeAllConnections() };
}
