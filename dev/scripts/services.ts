import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  ConcurrentlyCommandInput,
  ConcurrentlyResult,
} from 'concurrently';
import { PREVIEW_PATH } from '../browser/deviceOptions';
import { getLocalUrl, HOST, type Ports } from './ports';

export type Environment = Record<string, string>;

const PYTHON_PATH = path.resolve('server/.venv/bin/python');
const READINESS_INTERVAL_MS = 100;
const READINESS_TIMEOUT_MS = 120_000;

/** Runs a command of `server/dev/storage_commands.py`, and returns its standard output. */
export function runStorageCommand(name: string, environment?: Environment) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing. Run `poetry -P server install`.');
  }
  const { status, stdout, stderr } = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.storage_commands', name],
    {
      cwd: 'server',
      encoding: 'utf8',
      env: { ...process.env, ...environment },
    },
  );
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return stdout.trim();
}

export function createServiceCommands(
  ports: Ports,
  environment?: Environment,
): ConcurrentlyCommandInput[] {
  const env = { ...ports, ...environment, PYTHONUNBUFFERED: '1' };
  const uvicorn = `uvicorn --host ${HOST} --log-level warning --timeout-graceful-shutdown 2`;
  const apiUrl = getLocalUrl(ports.API_PORT);
  const pythonModules = {
    api: 'dev.api',
    // The default scheduler writes a state file, which parallel runs would share.
    worker:
      'celery --quiet --app dev.worker worker --beat --scheduler celery.beat:Scheduler --without-mingle --without-gossip',
    tools: `${uvicorn} --port ${ports.TOOLS_PORT} dev.tools.app:app`,
    door: `dev.door_simulator --port ${ports.DOOR_PORT} --server-url ${apiUrl}`,
  };
  return Object.entries(pythonModules).map(([name, module]) => ({
    name,
    command: `"${PYTHON_PATH}" -m ${module}`,
    cwd: path.resolve('server'),
    env,
  }));
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

export async function waitForServices(
  { commands }: ConcurrentlyResult,
  ports: Ports,
) {
  const deadlineMs = Date.now() + READINESS_TIMEOUT_MS;
  const urls = [
    `${getLocalUrl(ports.API_PORT)}/ready`,
    `${getLocalUrl(ports.TOOLS_PORT)}/dev/emails`,
    `${getLocalUrl(ports.DOOR_PORT)}/simulator/doors`,
    `${getLocalUrl(ports.PREVIEW_PORT)}${PREVIEW_PATH}`,
  ];
  for (const url of urls) {
    while (!(await isResponding(url))) {
      const exitedCommand = commands.find(({ state }) => state === 'exited');
      if (exitedCommand) {
        throw new Error(
          `The ${exitedCommand.name} process exited at start-up.`,
        );
      }
      if (Date.now() > deadlineMs) {
        throw new Error(
          `${url} did not respond in ${READINESS_TIMEOUT_MS} ms.`,
        );
      }
      await sleep(READINESS_INTERVAL_MS);
    }
  }
}

export async function stopServices({ commands, result }: ConcurrentlyResult) {
  commands.forEach(command => command.kill());
  await Promise.allSettled([result]);
}
