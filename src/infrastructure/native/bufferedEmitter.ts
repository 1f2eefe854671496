import type { Unsubscribe } from '../../domain/platform/subscription';

export interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(handler: (event: Event) => void): Unsubscribe;
}

/** Holds events until the first subscription, so that the one that launched the app is not lost. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const handlers = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];

  return {
    emit(event) {
      if (handlers.size === 0) {
        pendingEvents.push(event);
      }
      handlers.forEach(handler => handler(event));
    },
    subscribe(handler) {
      handlers.add(handler);
      pendingEvents.splice(0).forEach(event => handler(event));
      return () => handlers.delete(handler);
    },
  };
}
