import { type BrowserContext, expect, type Page } from '@playwright/test';
import type { DeviceOptions } from '../../dev/browser/deviceOptions';
import type { TestBuilding } from './buildings';
import { createContextOptions, launchApp } from './devices';
import { saveScreenshot } from './screenshots';
import { serverTest } from './serverFixtures';

type SystemOptions = Pick<DeviceOptions, 'os' | 'permissions'>;

interface KioskOptions extends SystemOptions {
  /** The building's first entry point by default. */
  entryPointId?: string;
}

interface DeviceFixtures {
  /** Fails the test if a page of the context throws an uncaught error. */
  watchPageErrors(context: BrowserContext): void;
  /** Opens the app in a browser context of its own. */
  openDevice(options: Omit<DeviceOptions, 'id'>): Promise<Page>;
  /** Opens a phone that is signed in as `user`, or signed out without one. */
  openPhone(user?: { email: string }, options?: SystemOptions): Promise<Page>;
  /** Opens a tablet that is paired with `MANAGER_PIN`. */
  openKiosk(building: TestBuilding, options?: KioskOptions): Promise<Page>;
  /** Writes build/screenshots/<variant>/<name>.png. */
  captureScreen(page: Page, name: string): Promise<void>;
}

export const test = serverTest.extend<DeviceFixtures>({
  watchPageErrors: async ({ baseURL }, provide) => {
    const errors: string[] = [];
    await provide(context =>
      context.on('weberror', event =>
        errors.push(event.error().stack || event.error().message),
      ),
    );
    expect(errors, `uncaught errors in pages of ${baseURL}`).toEqual([]);
  },

  context: async ({ context, watchPageErrors }, provide) => {
    watchPageErrors(context);
    await provide(context);
  },

  openDevice: async ({ browser, variant, watchPageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(
        createContextOptions(variant, options.kind),
      );
      contexts.push(context);
      watchPageErrors(context);
      const page = await context.newPage();
      await launchApp(page, { id: options.kind, ...options });
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  openPhone: ({ openDevice }, provide) =>
    provide((user, options) =>
      openDevice({ kind: 'phone', signedInEmail: user?.email, ...options }),
    ),

  openKiosk: ({ openDevice }, provide) =>
    provide((building, { entryPointId, ...options } = {}) => {
      const kioskPairing = {
        buildingId: building.id,
        entryPointId: entryPointId ?? building.entryPoint.id,
        managerEmail: building.manager.email,
      };
      return openDevice({ kind: 'tablet', kioskPairing, ...options });
    }),

  captureScreen: ({ variant }, provide) =>
    provide((page, name) =>
      saveScreenshot(page, `build/screenshots/${variant.name}/${name}.png`),
    ),
});
