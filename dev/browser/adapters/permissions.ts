import type { Permissions } from '../../../src/domain/platform/permissions';
import {
  changeSystemPermission,
  type DeviceSimulator,
  setPermission,
} from '../deviceSimulator';

export function createBrowserPermissions(
  simulator: DeviceSimulator,
): Permissions {
  return {
    getStatus: async name => simulator.getState().permissions[name],

    async requestPermission(name) {
      const { permissions, permissionPromptResult } = simulator.getState();
      if (permissions[name] === 'requestable') {
        setPermission(simulator, name, permissionPromptResult);
      }
      return simulator.getState().permissions[name];
    },

    openSettings: async name =>
      changeSystemPermission(simulator, name, 'granted'),
  };
}
