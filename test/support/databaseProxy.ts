import { once } from 'node:events';
import net from 'node:net';

import { resolveConnectionConfig } from '../../backend/src/database/connectionConfig';
import { findFreePort } from './freePort';

/** Forwards to the server of `databaseUrl`. `url` reaches the same database through the proxy. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password = '', database } = resolveConnectionConfig(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxyPort = await findFreePort();
  const sockets = new Set();
  let isDiscarding = false;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => isDiscarding || destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = net.createServer((client) => {
    const upstream = net.connect(target);
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });
  const proxy = {
    url: `postgresql://${[user, password].map(encodeURIComponent).join(':')}@127.0.0.1:${proxyPort}/${database}`,
    async start() {
      isDiscarding = false;
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    /** Closes every connection and refuses new ones. */
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    /** Keeps connections open but loses their data, as a network partition does. */
    discardTraffic() {
      isDiscarding = true;
    },
  };
  await proxy.start();
  return proxy;
}
