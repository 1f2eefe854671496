import type { Core } from '../container/createCore';

export function createNotificationsModule(_core: Core) {
  return { isRingingEnabled: (): boolean => true };
}
