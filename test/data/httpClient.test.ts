import { getProfile } from '../../src/data/generated';
import { createHttpClient } from '../../src/data/httpClient';
import { startFakeServer } from '../fakes/server';

async function startClient() {
  const server = await startFakeServer();
  return { server, client: createHttpClient(server.url) };
}

test("a refused request rejects with the server's code and details", async () => {
  const { client, server } = await startClient();
  server.stubError('GET /me', 429, 'rate_limited', { retryAfterSeconds: 30 });

  await expect(getProfile({ client })).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    details: { retryAfterSeconds: 30 },
  });
});

test('a code that only a newer server knows becomes unexpected', async () => {
  const { client, server } = await startClient();
  server.stubError('GET /me', 409, 'code_of_a_newer_server');

  await expect(getProfile({ client })).rejects.toMatchObject({
    code: 'unexpected',
  });
});

test('an unreachable server is a network error', async () => {
  const { client, server } = await startClient();
  server.setReachable(false);

  await expect(getProfile({ client })).rejects.toMatchObject({
    code: 'network',
  });
});

test('a server that does not respond is a timeout error', async () => {
  const { client, server } = await startClient();
  server.stub('GET /me', () => new Promise(() => {}));

  await expect(getProfile({ client, timeout: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('the default timeout is 10 s', async () => {
  const { client } = await startClient();

  expect(client.instance.defaults.timeout).toBe(10_000);
});
