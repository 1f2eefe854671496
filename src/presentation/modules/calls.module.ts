import type { Core } from '../container/createCore';

export function createCallsModule(
  _core: Core,
  _isRingingEnabled: () => boolean,
) {
  return {};
}
