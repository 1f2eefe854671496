import type { Core } from '../container/createCore';

export function createKioskManagementModule(_core: Core) {
  return {};
}
