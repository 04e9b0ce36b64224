/** APNs and FCM on loopback. Each records its requests and responds with `mockResponse`. */
import 'reflect-metadata';

import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createSecureServer } from 'node:http2';
import type { Server, Socket } from 'node:net';
import { json } from 'node:stream/consumers';

import { X509CertificateGenerator } from '@peculiar/x509';
import express from 'express';
import { exportPKCS8, generateKeyPair } from 'jose';
import { onTestFinished } from 'vitest';

import { createApnsSender } from '../../src/modules/push/apnsSender.ts';
import { createFcmSender } from '../../src/modules/push/fcmSender.ts';
import { createMockServiceAccount } from './googleOAuth.ts';
import { listenOnLoopback } from './loopback.ts';

interface GatewayRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

async function listenDuringTest(server: Server) {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  onTestFinished(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });
  return listenOnLoopback(server);
}

export async function startMockApns(
  mockResponse: { status: number; reason?: string } | 'disconnect',
) {
  const keys = await generateKeyPair('ES256', { extractable: true });
  const key = await exportPKCS8(keys.privateKey);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=localhost',
    keys,
  });
  const cert = certificate.toString('pem');

  const requests: GatewayRequest[] = [];
  const server = createSecureServer({ key, cert }, async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    if (mockResponse === 'disconnect') {
      request.stream.session?.destroy();
    } else {
      response
        .writeHead(mockResponse.status)
        .end(mockResponse.reason ? JSON.stringify({ reason: mockResponse.reason }) : '');
    }
  });
  const port = await listenDuringTest(server);

  const sender = createApnsSender('app.lapful', {
    token: { key, keyId: 'KEY1', teamId: 'TEAM1' },
    address: `localhost:${port}`,
    port,
    ca: [cert],
  });
  return { sender, requests, publicKey: keys.publicKey };
}

export async function startMockFcm(mockResponse: { status: number; body: object | string }) {
  const requests: GatewayRequest[] = [];
  const app = express();
  const origin = `http://127.0.0.1:${await listenDuringTest(createServer(app))}`;
  const serviceAccount = await createMockServiceAccount(app, {
    origin,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
    accessToken: 'fcm-access-token',
  });
  app.use(express.json(), ({ path, headers, body }, response) => {
    requests.push({ path, headers, body });
    response.status(mockResponse.status).send(mockResponse.body);
  });
  return { sender: createFcmSender(origin, serviceAccount), requests };
}
