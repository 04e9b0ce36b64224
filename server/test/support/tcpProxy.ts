import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from './loopback.ts';

const POSTGRESQL_PORT = 5432;

/** A loopback proxy in front of `targetUrl`, which simulates an outage for its own clients only. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let disconnectText: string | undefined;

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect(Number(target.port || POSTGRESQL_PORT), target.hostname).setNoDelay();
    function closeSockets() {
      clientSockets.delete(client);
      client.destroy();
      upstream.destroy();
    }
    clientSockets.add(client);
    upstream.on('error', closeSockets).pipe(client);
    client.on('error', closeSockets).on('close', closeSockets);
    client.on('data', (chunk) =>
      disconnectText && chunk.includes(disconnectText) ? closeSockets() : upstream.write(chunk),
    );
  });
  const port = await listenOnLoopback(server);

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href,
    /** Closes the open connections and refuses new ones. */
    stopForwarding() {
      server.close();
      clientSockets.forEach((socket) => socket.destroy());
    },
    /** Closes each connection whose client sends `text`. */
    disconnectOnText(text: string) {
      disconnectText = text;
    },
    async resumeForwarding() {
      disconnectText = undefined;
      if (!server.listening) {
        await once(server.listen(port, '127.0.0.1'), 'listening');
      }
    },
  };
}
