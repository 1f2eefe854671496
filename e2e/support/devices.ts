import type { BrowserContextOptions, Page } from '@playwright/test';
import {
  createDeviceUrl,
  type DeviceOptions,
} from '../../dev/browser/deviceOptions';
import type {
  DeviceInputs,
  DeviceState,
} from '../../dev/browser/deviceSimulator';
import type { Variant } from './variants';

export function createContextOptions(
  variant: Variant,
  kind: DeviceOptions['kind'],
): BrowserContextOptions {
  return {
    viewport: variant.screenSizes[kind],
    colorScheme: variant.colorScheme,
    locale: `${variant.language}-CA`,
    permissions: ['clipboard-write'],
  };
}

/** Resolves when the app has rendered, which follows any sign-in or pairing in `options`. */
export async function launchApp(page: Page, options: DeviceOptions) {
  await page.goto(createDeviceUrl(options));
  await page.locator('#root > *').first().waitFor();
}

export function readDeviceState(page: Page): Promise<DeviceState> {
  return page.evaluate(() => window.deviceSimulator.getState());
}

export async function setDeviceState(
  page: Page,
  inputs: Partial<DeviceInputs>,
) {
  await page.evaluate(state => window.deviceSimulator.setState(state), inputs);
}

/** Restarts the app without its cached server data, so that every list is requested again. */
export async function restartWithEmptyCache(phone: Page) {
  await phone.addInitScript(() =>
    localStorage.removeItem('phone:cache:queries'),
  );
  await phone.reload();
}
