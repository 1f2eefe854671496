import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { ClientEvents, ServerEvents } from '../../src/domain/api';
import { StubbedError } from './httpServer';

type Handler = (payload: unknown) => unknown;

/** A Socket.IO server that replays the server's events and acknowledges the app's from stubs. */
export function createFakeSocketServer(httpServer: HttpServer) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
  });
  const handlers = new Map<string, Handler>();
  const events: Array<{ name: string; payload: unknown }> = [];
  const refusedTokens = new Map<string, string>();

  async function answerEvent(name: string, payload: unknown) {
    events.push({ name, payload });
    try {
      return { ok: true, data: (await handlers.get(name)?.(payload)) ?? {} };
    } catch (error) {
      if (error instanceof StubbedError) {
        return { ok: false, error: error.body };
      }
      throw error;
    }
  }

  handlers.set('clock:sync', () => ({ serverTimeMs: Date.now() }));
  io.use((socket, next) => {
    const code = refusedTokens.get(socket.handshake.auth.token);
    next(code ? Object.assign(new Error(code), { data: { code } }) : undefined);
  });
  io.on('connection', socket => {
    socket.onAny(async (name, payload, acknowledge) =>
      acknowledge(await answerEvent(name, payload)),
    );
  });

  return {
    emit<Name extends keyof ServerEvents>(
      name: Name,
      payload: ServerEvents[Name],
    ) {
      io.emit(name, payload);
    },
    /** `reply` is the acknowledgement's data, or a handler that returns it or throws a `StubbedError`. */
    stubEvent(name: keyof ClientEvents, reply: Handler | object) {
      handlers.set(
        name,
        typeof reply === 'function' ? (reply as Handler) : () => reply,
      );
    },
    getEvents: (name: keyof ClientEvents) =>
      events.filter(event => event.name === name).map(event => event.payload),
    getSocketTokens: () =>
      [...io.sockets.sockets.values()].map(
        socket => socket.handshake.auth.token,
      ),
    refuseHandshake(token: string, code = 'unauthorized') {
      refusedTokens.set(token, code);
    },
    disconnectSockets: () => io.disconnectSockets(true),
  };
}
