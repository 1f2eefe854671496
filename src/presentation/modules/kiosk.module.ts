import { createStore } from 'zustand/vanilla';
import type { Core } from '../container/createCore';

export function createKioskModule(_core: Core) {
  const modeStore = createStore(() => ({ isKioskMode: false }));

  return {
    modeStore,
    async restoreMode() {},
    startSetup: () => modeStore.setState({ isKioskMode: true }),
  };
}
