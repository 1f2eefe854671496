import type {
  PushGateway,
  PushMessage,
} from '../../src/domain/platform/pushGateway';

interface FakePushGateway extends PushGateway {
  /** Logs `message` and hands it to the app, as the system does with a real push. */
  deliverMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    async register(token) {
      console.info('[push] register', token);
      return { token, voipToken: `voip-${token}` };
    },
    async unregister() {
      console.info('[push] unregister');
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliverMessage(message) {
      console.info('[push] message', JSON.stringify(message));
      handlers.forEach(handler => handler(message));
    },
  };
}
