import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

/** Picks below the ephemeral range, so that no outgoing connection takes the port before its use. */
export async function findFreePort() {
  for (;;) {
    const port = randomInt(12_000, 32_000);
    const server = net.createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch (error) {
      if (error.code === 'EADDRINUSE') continue;
      throw error;
    }
    await once(server.close(), 'close');
    return port;
  }
}
