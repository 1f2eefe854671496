import type { Core } from '../container/createCore';

export function createAccessCodesModule(_core: Core) {
  return {};
}
