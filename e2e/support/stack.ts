import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import {
  getLocalUrl,
  HOST,
  PORT_NAMES,
  type Ports,
} from '../../dev/scripts/ports';
import {
  createServiceCommands,
  type Environment,
  runStorageCommand,
  stopServices,
  waitForServices,
} from '../../dev/scripts/services';
import { startStaticServer } from './staticServer';

// Every test connects from the same address.
const ADDRESS_RATE_LIMITS = {
  SIGN_IN_ADDRESS_RATE_LIMIT: '10000 per minute',
  PAIRING_REQUEST_RATE_LIMIT: '10000 per minute',
};

async function findFreePorts(): Promise<Ports> {
  const entries = PORT_NAMES.map(async name => [
    name,
    await getPort({ host: HOST }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Starts the API, worker, SMTP sink, door simulator and static preview on free ports, with a
 * database and a Redis prefix of their own. `settings` are environment variables of the server.
 */
export async function startStack(logPath: string, settings?: Environment) {
  const name = `perron-e2e-${randomUUID()}`;
  const snapshotDirectory = path.join(tmpdir(), name);
  const environment = {
    ...ADDRESS_RATE_LIMITS,
    ...settings,
    DATABASE_URL: runStorageCommand('prepare-test-storage'),
    REDIS_KEY_PREFIX: name,
    SNAPSHOT_STORAGE_URL: pathToFileURL(snapshotDirectory).href,
  };
  const ports = await findFreePorts();
  const stopStaticServer = await startStaticServer(ports);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const services = concurrently(createServiceCommands(ports, environment), {
    outputStream: createWriteStream(logPath),
    prefixColors: false,
  });

  async function stopStack() {
    stopStaticServer();
    await stopServices(services);
    runStorageCommand('remove-storage', environment);
    rmSync(snapshotDirectory, { recursive: true, force: true });
  }

  try {
    await waitForServices(services, ports);
  } catch (error) {
    await stopStack();
    throw new Error(`The services did not start. See ${logPath}.`, {
      cause: error,
    });
  }
  return {
    origin: getLocalUrl(ports.PREVIEW_PORT),
    ports,
    environment,
    stopStack,
  };
}
