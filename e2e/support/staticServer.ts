import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { createProxyServer } from 'http-proxy-3';
import sirv from 'sirv';
import { PREVIEW_PATH } from '../../dev/browser/deviceOptions';
import { HOST, type Ports } from '../../dev/scripts/ports';
import { createProxyTargets } from '../../dev/scripts/proxyTargets';

/**
 * Serves build/preview in front of the services at `ports`, and resolves a function that stops
 * it. Each stack needs its own server, and a project runs only one `vite preview` at a time.
 */
export async function startStaticServer(ports: Ports) {
  const targets = Object.entries(createProxyTargets(ports));
  const proxy = createProxyServer();
  const serveFile = sirv('build/preview');

  function findTarget({ url = '/' }: IncomingMessage) {
    return targets.find(([pattern]) => new RegExp(pattern).test(url))?.[1];
  }

  // A closed page resets its sockets, and the proxy throws an error that has no listener.
  proxy.on('error', (_error, _request, connection) => connection.destroy());

  const server = createServer((request, response) => {
    const target = findTarget(request);
    if (target) {
      proxy.web(request, response, target);
    } else {
      request.url = request.url?.replace(PREVIEW_PATH, '/');
      serveFile(request, response);
    }
  });
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, head, findTarget(request) ?? {}),
  );
  await once(server.listen(ports.PREVIEW_PORT, HOST), 'listening');

  return () => server.close().closeAllConnections();
}
