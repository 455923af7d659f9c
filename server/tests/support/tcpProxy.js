import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a TCP proxy on loopback in front of `targetUrl`. Its `url` is `targetUrl` with the proxy's
 * address.
 */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const destinationsBySource = new Map();
  let mode = 'forward';

  function applyMode(source, destination) {
    source.unpipe();
    if (mode === 'forward') source.pipe(destination);
    if (mode === 'drop') source.destroy();
  }

  function setMode(nextMode) {
    mode = nextMode;
    for (const [source, destination] of destinationsBySource) applyMode(source, destination);
  }

  function linkSockets(source, destination) {
    destinationsBySource.set(source, destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => destinationsBySource.delete(source));
    applyMode(source, destination);
  }

  const server = net.createServer((client) => {
    const upstream = net.connect(port || DEFAULT_POSTGRES_PORT, hostname);
    linkSockets(client, upstream);
    linkSockets(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    /** Closes every open connection, and each new one. */
    dropConnections: () => setMode('drop'),
    /** Keeps connections open and passes no data. */
    stallConnections: () => setMode('stall'),
    forwardConnections: () => setMode('forward'),
    close() {
      setMode('drop');
      server.close();
    },
  };
}
