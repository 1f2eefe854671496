import type { Core } from '../container/createCore';

export function createManagerModule(_core: Core) {
  return {};
}
