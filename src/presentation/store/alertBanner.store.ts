import { createStore } from 'zustand/vanilla';
import type { AlertReference } from '../../domain/alerts';
import type { BackgroundTimer } from '../../domain/platform/device';
import type { Unsubscribe } from '../../domain/platform/subscription';

export const BANNER_DURATION_MS = 8000;

interface AlertBannerState {
  reference: AlertReference | null;
  showBanner(reference: AlertReference): void;
  hideBanner(): void;
}

export function createAlertBannerStore(timer: BackgroundTimer) {
  let cancelTimeout: Unsubscribe | undefined;

  return createStore<AlertBannerState>()((set, get) => ({
    reference: null,
    showBanner(reference) {
      cancelTimeout?.();
      cancelTimeout = timer.startTimeout(get().hideBanner, BANNER_DURATION_MS);
      set({ reference });
    },
    hideBanner() {
      cancelTimeout?.();
      set({ reference: null });
    },
  }));
}
