import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import { expect } from '@playwright/test';
import getPort from 'get-port';

const HOST = '127.0.0.1';

export type Coturn = Awaited<ReturnType<typeof startCoturn>>;

export function isCoturnInstalled(): boolean {
  return spawnSync('which', ['turnserver']).status === 0;
}

async function launchServer(
  port: number,
  secret: string,
  outputDirectory: string,
) {
  const server = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${HOST}`,
      `--listening-port=${port}`,
      `--relay-ip=${HOST}`,
      '--allow-loopback-peers',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=perron.test',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      `--log-file=${path.join(outputDirectory, 'coturn.log')}`,
      `--pidfile=${path.join(outputDirectory, 'coturn.pid')}`,
      `--userdb=${path.join(outputDirectory, 'coturn.sqlite')}`,
    ],
    { stdio: 'ignore' },
  );
  const exited = once(server, 'exit');

  async function stopServer() {
    server.kill('SIGKILL');
    await exited;
  }

  try {
    await expect(async () => {
      const socket = connect(port, HOST);
      await once(socket, 'connect');
      socket.destroy();
    }).toPass({ timeout: 20_000 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return stopServer;
}

/** Starts a TURN server that listens and relays only on loopback. */
export async function startCoturn(outputDirectory: string) {
  const port = await getPort({ host: HOST });
  const secret = randomBytes(32).toString('hex');
  let stopServer = await launchServer(port, secret, outputDirectory);

  return {
    serverSettings: { TURN_URLS: `turn:${HOST}:${port}`, TURN_SECRET: secret },
    stopServer: () => stopServer(),
    /** Discards every allocation, which breaks the paths of the calls that it relays. */
    async restartServer() {
      await stopServer();
      stopServer = await launchServer(port, secret, outputDirectory);
    },
  };
}
