import { act, waitFor } from '@testing-library/react-native';
import type { TestApp } from './renderApp';

export function goOffline({ platform, server }: TestApp) {
  server.setReachable(false);
  act(() => {
    platform.network.setConnected(false);
  });
}

export async function goOnline({ container, platform, server }: TestApp) {
  server.setReachable(true);
  platform.network.setConnected(true);
  await waitFor(() => expect(container.socket.getStatus()).toBe('connected'));
}

/** The cache is written at most once a second. */
export async function waitUntilCached({ platform }: TestApp, text: string) {
  await waitFor(() =>
    expect(platform.cacheStorage.items.get('queries')).toContain(text),
  );
}
