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

async function seedBuilding(origin: string) {
  const devTools = createDevTools(origin);
  const { building } = await devTools.applySeed();
  for (const entryPoint of building.entryPoints) {
    await devTools.connectDoor(entryPoint);
  }
}

async function startDevelopment() {
  const ports = readPorts();
  const origin = getLocalUrl(ports.PREVIEW_PORT);
  await checkPorts(ports);
  runStorageCommand('prepare-storage');

  const metroCommand = {
    name: 'metro',
    command: `react-native start --host ${HOST} --port ${ports.METRO_PORT} --no-interactive`,
  };
  const services = concurrently(
    [...createServiceCommands('dev', ports), metroCommand],
    { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
  );
  services.result.catch(() => {
    process.exitCode = 1;
  });

  try {
    await waitForServices(services, ports);
    await seedBuilding(origin);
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
