import { mkdirSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { PREVIEW_PATH } from '../browser/deviceOptions';
import { createDevTools } from '../devTools';
import { getLocalUrl, HOST, type Ports, readPorts } from './ports';
import {
  createServiceCommands,
  runStorageCommand,
  stopServices,
  waitForServices,
} from './services';

async function checkPorts(ports: Ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ host: HOST, port })) !== port) {
      throw new Error(`Port ${port} is in use. Set ${name} to a free port.`);
    }
  }
}

/** Ctrl-C reaches each service twice, from the terminal and from concurrently, and uvicorn answers with a traceback. */
function createOutputUntilInterrupt() {
  const output = new PassThrough();
  output.pipe(process.stdout);
  process.once('SIGINT', () => output.unpipe().resume());
  return output;
}

async function startDevelopment() {
  const ports = readPorts();
  const origin = getLocalUrl(ports.PREVIEW_PORT);
  await checkPorts(ports);
  runStorageCommand('prepare-storage');

  mkdirSync('build', { recursive: true });
  const previewCommand = {
    name: 'preview',
    command: 'vite serve dev',
    // The configuration imports TypeScript, which the native loader cannot do on Node.js 20.
    env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  };
  const metroCommand = {
    name: 'metro',
    command: `react-native start --host ${HOST} --port ${ports.METRO_PORT} --no-interactive > build/metro.log`,
  };
  const services = concurrently(
    [...createServiceCommands(ports), previewCommand, metroCommand],
    {
      killOthersOn: ['failure'],
      prefixColors: ['auto'],
      padPrefix: true,
      outputStream: createOutputUntilInterrupt(),
    },
  );
  services.result.catch(() => {
    process.exitCode = 1;
  });

  try {
    await waitForServices(services, ports);
    await createDevTools(origin).startSeedBuilding();
  } catch (error) {
    await stopServices(services);
    throw error;
  }
  console.log(`\nPerron is ready at ${origin}${PREVIEW_PATH}\n`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
