import { test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createDevTools, type DevTools } from '../../dev/devTools';
import type { Ports } from '../../dev/scripts/ports';
import type { Environment } from '../../dev/scripts/services';
import { type Client, createClient } from '../../src/data/generated/client';
import { createI18n } from '../../src/presentation/i18n';
import {
  type BuildingOptions,
  createTestBuilding,
  type TestBuilding,
} from './buildings';
import { startStack } from './stack';
import { type Variant, VARIANTS } from './variants';

interface ServerFixtures {
  variant: Variant;
  /** Server environment variables. A test that sets them starts services of its own. */
  serverSettings: Environment | undefined;
  /** The test's services. `environment` points another server process at their data. */
  stack: { origin: string; ports: Ports; environment: Environment };
  /** The app's own translations, in the variant's language. */
  t: TFunction;
  devTools: DevTools;
  database: DevTools['database'];
  doors: DevTools['doors'];
  createBuilding(options?: BuildingOptions): Promise<TestBuilding>;
  /** A new building with the default options. */
  building: TestBuilding;
  /** Resolves a client for the generated SDK, signed in as `user`. */
  createApiClient(user: { email: string }): Promise<Client>;
}

export const serverTest = baseTest.extend<ServerFixtures>({
  variant: [VARIANTS.light, { option: true }],
  serverSettings: [undefined, { option: true }],

  stack: [
    async ({ serverSettings }, provide, testInfo) => {
      if (!serverSettings) {
        return provide(JSON.parse(process.env.SHARED_STACK!));
      }
      const logPath = testInfo.outputPath('services.log');
      const { stopStack, ...stack } = await startStack(logPath, serverSettings);
      await provide(stack);
      await stopStack();
    },
    // A timeout of its own keeps the services' start-up out of the test's.
    { timeout: 180_000 },
  ],

  baseURL: ({ stack }, provide) => provide(stack.origin),
  t: ({ variant }, provide) => provide(createI18n(variant.language).t),
  devTools: ({ baseURL }, provide) => provide(createDevTools(baseURL!)),
  database: ({ devTools }, provide) => provide(devTools.database),
  doors: ({ devTools }, provide) => provide(devTools.doors),

  createBuilding: async ({ devTools, variant }, provide) => {
    const buildings: TestBuilding[] = [];
    await provide(async options => {
      const building = await createTestBuilding(devTools, {
        language: variant.language,
        ...options,
      });
      buildings.push(building);
      return building;
    });
    const entryPoints = buildings.flatMap(building => building.entryPoints);
    await Promise.all(
      entryPoints.map(({ id }) => devTools.doors.removeDoor(id)),
    );
  },

  building: async ({ createBuilding }, provide) =>
    provide(await createBuilding()),

  createApiClient: ({ baseURL, devTools }, provide) =>
    provide(async ({ email }) => {
      const { accessToken } = await devTools.createSession({ email });
      const headers = { Authorization: `Bearer ${accessToken}` };
      return createClient({
        baseURL,
        headers,
        proxy: false,
        throwOnError: true,
      });
    }),
});
