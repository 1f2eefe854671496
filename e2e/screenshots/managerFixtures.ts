import type { Page } from '@playwright/test';
import { expect, POPULATED_BUILDING, test as baseTest } from '../support';
import type { BuildingOptions } from '../support/buildings';
import { getVisibleText } from '../support/manager';

const MANAGED_BUILDING: BuildingOptions = {
  hasHistory: true,
  entryPoints: [
    ...POPULATED_BUILDING.entryPoints!,
    { name: 'Roof terrace', enabled: false, controller: 'offline' },
    { name: 'Bike room', controller: 'none' },
  ],
  units: [
    {
      label: '1204',
      directoryName: 'M. Chen',
      residents: [{ name: 'Maya Chen' }, { name: 'Daniel Chen' }],
    },
    {
      label: '0101',
      directoryName: 'É. Côté',
      residents: [{ name: 'Émile Côté' }, { name: 'Anaïs Côté' }],
    },
    {
      label: '307',
      directoryName: 'P. Nair',
      residents: [{ name: 'Priya Nair', status: 'invited' }],
    },
    {
      label: '502',
      directoryName: 'O’Neill, S.',
      hiddenFromKiosk: true,
      residents: [{ name: 'Siobhán O’Neill' }],
    },
    { label: '815', directoryName: 'J. Okafor', residents: [] },
    {
      label: 'PH-2',
      directoryName: 'Famille Lévesque-Beauchamp et Tremblay',
      residents: [
        { name: 'Marie-Christine Lévesque-Beauchamp', status: 'invited' },
      ],
    },
  ],
};

interface ManagerFixtures {
  /** The manager's phone, on Home. */
  phone: Page;
  /** Waits for `text` on `page`, then captures `manager-<name>`. */
  captureState(page: Page, name: string, text: string): Promise<void>;
}

export const test = baseTest.extend<ManagerFixtures>({
  building: async ({ createBuilding }, provide) =>
    provide(await createBuilding(MANAGED_BUILDING)),
  phone: async ({ building, openPhone }, provide) =>
    provide(await openPhone(building.manager)),
  captureState: ({ captureScreen }, provide) =>
    provide(async (page, name, text) => {
      await expect(getVisibleText(page, text)).toBeInViewport();
      await captureScreen(page, `manager-${name}`);
    }),
});
