import type { Platform } from '../../infrastructure/platform';
import { createAccessCodesModule } from '../modules/accessCodes.module';
import { createAccountModule } from '../modules/account.module';
import { createAlertsModule } from '../modules/alerts.module';
import { createCallsModule } from '../modules/calls.module';
import { createHomeModule } from '../modules/home.module';
import { createKioskModule } from '../modules/kiosk.module';
import { createKioskManagementModule } from '../modules/kioskManagement.module';
import { createManagerModule } from '../modules/manager.module';
import { createNotificationsModule } from '../modules/notifications.module';
import { createUnlocksModule } from '../modules/unlocks.module';
import { createCore } from './createCore';
import { waitForKeychain } from './waitForKeychain';

export type Container = ReturnType<typeof createContainer>;

/** Creates every service and store once, outside React, so that they also run with no screen mounted. */
export function createContainer(platform: Platform) {
  const core = createCore(platform);
  const kiosk = createKioskModule(core);
  const notifications = createNotificationsModule(core);

  return {
    ...core,
    accessCodes: createAccessCodesModule(core),
    account: createAccountModule(core),
    alerts: createAlertsModule(core),
    calls: createCallsModule(core, notifications.isRingingEnabled),
    home: createHomeModule(core),
    kiosk,
    kioskManagement: createKioskManagementModule(core),
    manager: createManagerModule(core),
    notifications,
    unlocks: createUnlocksModule(core),
    async startApp() {
      await waitForKeychain(platform);
      // Kiosk mode comes first, so that a restarted tablet never shows the sign-in screen.
      await kiosk.restoreMode();
      await core.session.restoreSession();
    },
  };
}
