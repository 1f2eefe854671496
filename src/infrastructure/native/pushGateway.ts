import type { PushGateway } from '../../domain/platform/pushGateway';
import type { CallKitEvents } from './callKitEvents';
import NativePushTokens from './specs/NativePushTokens';

export function createIosPushGateway({ pushes }: CallKitEvents): PushGateway {
  const pushTokens = NativePushTokens;
  if (!pushTokens) {
    throw new Error('The native module PerronPushTokens is not linked.');
  }
  return {
    register: () => pushTokens.requestTokens(),
    unregister: async () => pushTokens.revokeNotificationToken(),
    onMessage: pushes.subscribe,
  };
}

/** Android uses no push service: everything arrives on the socket that the background connection holds. */
export function createAndroidPushGateway(): PushGateway {
  return {
    register: async token => ({ token, voipToken: null }),
    unregister: async () => {},
    onMessage: () => () => {},
  };
}
