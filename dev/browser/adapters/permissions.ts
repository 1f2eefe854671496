import type { Permissions } from '../../../src/domain/platform/permissions';
import { type DeviceSimulator, setPermissions } from '../deviceSimulator';

export function createBrowserPermissions(
  simulator: DeviceSimulator,
): Permissions {
  return {
    getStatus: async name => simulator.getState().permissions[name],

    async requestPermission(name) {
      const { permissions, permissionPromptResult } = simulator.getState();
      if (permissions[name] === 'requestable') {
        setPermissions(simulator, { [name]: permissionPromptResult });
      }
      return simulator.getState().permissions[name];
    },

    /** Simulates a user who grants the permission in system settings and returns to the app. */
    async openSettings(name) {
      simulator.setState({ isForeground: false });
      setPermissions(simulator, { [name]: 'granted' });
      simulator.setState({ isForeground: true });
    },
  };
}
