import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeServer } from '../../../dev/server/fakeServer';
import { TEST_CONTENT } from '../../../dev/fakes/testContent';

const closeCallbacks = [];

afterEach(() => Promise.all(closeCallbacks.splice(0).map((closeServer) => closeServer())));

/** Listens on loopback until the test ends, and returns the address. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  closeCallbacks.push(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** Runs the publisher's real routes on loopback until the test ends. `addHooks` receives the Fastify app. */
export async function startPublisherServer(addHooks = () => {}) {
  const app = createFakeServer(() => TEST_CONTENT);
  addHooks(app);
  closeCallbacks.push(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    listFeedback: async () => (await fetch(`${url}/dev/feedback`)).json(),
    setFaults: (faults) =>
      fetch(`${url}/dev/faults`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(faults),
      }),
  };
}
