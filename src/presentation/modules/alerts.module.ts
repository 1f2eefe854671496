import type { Core } from '../container/createCore';

export function createAlertsModule(_core: Core) {
  return {};
}
