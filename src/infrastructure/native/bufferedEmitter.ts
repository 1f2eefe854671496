import { createEmitter } from '../../domain/emitter';
import type { Unsubscribe } from '../../domain/platform/subscription';

export interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(handler: (event: Event) => void): Unsubscribe;
}

/** Holds events until the first subscription, so that the one that launched the app is not lost. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const emitter = createEmitter<Event>();
  const pendingEvents: Event[] = [];

  return {
    emit(event) {
      const handlerCount = emitter.emit(event).length;
      if (handlerCount === 0) {
        pendingEvents.push(event);
      }
    },
    subscribe(handler) {
      pendingEvents.splice(0).forEach(event => handler(event));
      return emitter.subscribe(handler);
    },
  };
}
