import type { Unsubscribe } from './platform/subscription';

/** A list of handlers for one event. `emit` returns their results, so that a caller can await them. */
export function createEmitter<Payload = void>() {
  const handlers = new Set<(payload: Payload) => unknown>();

  return {
    subscribe(handler: (payload: Payload) => unknown): Unsubscribe {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    emit(payload: Payload): unknown[] {
      return [...handlers].map(handler => handler(payload));
    },
  };
}
