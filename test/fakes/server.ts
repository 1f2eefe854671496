import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { registerCleanup } from '../support/cleanup';
import { createFakeHttpServer } from './httpServer';
import { createFakeSocketServer } from './socketServer';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** Serves HTTP and Socket.IO on a free loopback port until the end of the test. */
export async function startFakeServer() {
  const { handleRequest, ...httpStubs } = createFakeHttpServer();
  const httpServer = createServer(handleRequest);
  const socketStubs = createFakeSocketServer(httpServer);
  const connections = new Set<Socket>();
  let isReachable = true;

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) {
      connections.forEach(connection => connection.destroy());
    }
  }

  httpServer.on('connection', connection => {
    connections.add(connection);
    if (!isReachable) {
      connection.destroy();
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    setReachable(false);
    return once(httpServer.close(), 'close');
  });

  const { port } = httpServer.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    setReachable,
    ...httpStubs,
    ...socketStubs,
  };
}
