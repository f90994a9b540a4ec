import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** Starts a loopback TCP proxy to the test database, so that a test can cut the connection. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  const server = createServer((clientSocket) => {
    if (mode === 'disconnect') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      sockets.add(source);
      source.on('data', (data) => {
        if (mode === 'forward' || source === clientSocket) destination.write(data);
      });
      source.on('error', () => destination.destroy());
      source.on('close', () => destination.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');

  function disconnect() {
    mode = 'disconnect';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    disconnect,
    dropResponses: () => (mode = 'drop_responses'),
    restore: () => (mode = 'forward'),
    async close() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}
