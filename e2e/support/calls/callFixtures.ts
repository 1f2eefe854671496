import { expect, type Page } from '@playwright/test';
import type { DeviceOptions } from '../../../dev/browser/deviceOptions';
import { test as deviceTest } from '../deviceFixtures';
import { recordPeerConnections } from './webRtc';

interface CallFixtures {
  phonePermissions: DeviceOptions['permissions'];
  kioskPermissions: DeviceOptions['permissions'];
  rtcConfiguration: RTCConfiguration;
  /** The kiosk of `building`. */
  kiosk: Page;
  /** The phone of `building.resident`. */
  phone: Page;
  /** The phone of `building.secondResident`. */
  secondPhone: Page;
  callUnit(tablet?: Page): Promise<void>;
  answerCall(): Promise<void>;
  /** Waits until the building's only call has these column values. */
  expectCallRow(values: Record<string, unknown>): Promise<void>;
}

export const test = deviceTest.extend<CallFixtures>({
  phonePermissions: [undefined, { option: true }],
  kioskPermissions: [undefined, { option: true }],
  rtcConfiguration: [{}, { option: true }],

  kiosk: async (
    { building, openKiosk, kioskPermissions, rtcConfiguration },
    provide,
  ) => {
    const page = await openKiosk(building, { permissions: kioskPermissions });
    await recordPeerConnections(page, rtcConfiguration);
    await provide(page);
  },

  phone: async (
    { building, openPhone, phonePermissions, rtcConfiguration },
    provide,
  ) => {
    const page = await openPhone(building.resident, {
      permissions: phonePermissions,
    });
    await recordPeerConnections(page, rtcConfiguration);
    await provide(page);
  },

  secondPhone: async ({ building, openPhone }, provide) => {
    const page = await openPhone(building.secondResident);
    await recordPeerConnections(page);
    await provide(page);
  },

  callUnit: ({ kiosk, t }, provide) =>
    provide(async (tablet = kiosk) => {
      await tablet
        .getByRole('button', { name: t('kiosk.callResident') })
        .click();
      await tablet.getByRole('button', { name: 'M. Chen' }).click();
    }),

  answerCall: ({ phone, t }, provide) =>
    provide(async () => {
      const callScreen = phone.getByRole('dialog');
      await callScreen
        .getByRole('button', { name: t('calls.actions.answer') })
        .click();
      await expect(
        callScreen.getByRole('button', { name: t('home.unlock.action') }),
      ).toBeVisible();
    }),

  expectCallRow: ({ building, database }, provide) =>
    provide(values =>
      expect
        .poll(() => database.listRows('calls', { building_id: building.id }))
        .toMatchObject([values]),
    ),
});
