import { io, type Socket } from 'socket.io-client';
import type {
  ClientEventReplies,
  ClientEvents,
  ErrorBody,
  ServerEvents,
} from '../domain/api';
import { ApiError, parseErrorBody } from '../domain/apiError';
import { createEmitter } from '../domain/emitter';
import type { BackgroundTimer } from '../domain/platform/device';
import type { Unsubscribe } from '../domain/platform/subscription';
import type { Credentials } from './credentials';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { createServerClock } from './serverClock';

/** `offline` means that an attempt has failed; attempts continue until `disconnect`. */
export type SocketStatus = 'idle' | 'connecting' | 'connected' | 'offline';
export type SocketClient = ReturnType<typeof createSocketClient>;

type Reply<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

/** A refused handshake carries the error code as its message. */
const TOKEN_REFUSAL_CODES = ['unauthorized', 'session_ended'];
const CHECK_TIMEOUT_MS = 4000;
const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10_000;

/** Exponential backoff. The jitter spreads out the clients of a restarted server. */
function getRetryDelayMs(retryCount: number) {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount;
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * Socket.IO replays buffered emits when a socket reconnects, which could open a door late.
 * Each attempt therefore uses a new socket, and the old one is discarded with its buffer.
 */
export function createSocketClient(
  serverUrl: string,
  credentials: Credentials,
  timer: BackgroundTimer,
) {
  const clock = createServerClock();
  const serverEvents = createEmitter<{ name: string; payload: unknown }>();
  const statusChanges = createEmitter<SocketStatus>();
  const resyncs = createEmitter();
  let status: SocketStatus = 'idle';
  let activeSocket: Socket | null = null;
  let retryCount = 0;
  let hasRenewedToken = false;
  let cancelTimer: Unsubscribe | undefined;

  function setStatus(nextStatus: SocketStatus) {
    if (nextStatus !== status) {
      status = nextStatus;
      statusChanges.emit(status);
    }
  }

  function closeSocket() {
    cancelTimer?.();
    activeSocket?.off().offAny().disconnect();
    activeSocket = null;
  }

  function openSocket() {
    closeSocket();
    const token = credentials.getToken();
    if (!token) {
      setStatus('idle');
      return;
    }
    const socket = io(serverUrl, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    activeSocket = socket;
    // Socket.IO's own timeout covers only the transport, and pauses in the background.
    cancelTimer = timer.startTimeout(
      () => scheduleRetry(socket),
      REQUEST_TIMEOUT_MS,
    );
    socket.onAny((name, payload) => serverEvents.emit({ name, payload }));
    socket.on('state:stale', () => resyncs.emit());
    socket.on('connect', () => handleConnect(socket));
    socket.on('connect_error', error =>
      handleConnectError(socket, token, error),
    );
    socket.on('disconnect', () => scheduleRetry(socket));
  }

  function scheduleRetry(failedSocket: Socket) {
    if (failedSocket !== activeSocket) {
      return;
    }
    closeSocket();
    cancelTimer = timer.startTimeout(openSocket, getRetryDelayMs(retryCount));
    retryCount += 1;
    setStatus(status === 'connected' ? 'connecting' : 'offline');
  }

  /** Sets the clock. Resolves false, and replaces `socket`, when the server does not reply. */
  async function verifySocket(socket: Socket, timeoutMs: number) {
    await syncClock({ timeoutMs }).catch(() => scheduleRetry(socket));
    return socket === activeSocket;
  }

  /** A socket counts as connected only once the clock is set, so every deadline is in server time. */
  async function handleConnect(socket: Socket) {
    if (await verifySocket(socket, REQUEST_TIMEOUT_MS)) {
      cancelTimer?.();
      retryCount = 0;
      hasRenewedToken = false;
      setStatus('connected');
      resyncs.emit();
    }
  }

  async function handleConnectError(
    socket: Socket,
    token: string,
    error: Error,
  ) {
    const isRenewed =
      TOKEN_REFUSAL_CODES.includes(error.message) &&
      (await credentials.renewToken(token).catch(() => false));
    // Only one renewal in a row skips the delay, so a server that refuses every token is not flooded.
    if (isRenewed && socket === activeSocket && !hasRenewedToken) {
      hasRenewedToken = true;
      openSocket();
    } else {
      scheduleRetry(socket);
    }
  }

  /** Resolves the reply's data or rejects with an `ApiError`, at once when disconnected. */
  async function request<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
    { timeoutMs = REQUEST_TIMEOUT_MS } = {},
  ): Promise<ClientEventReplies[Name]> {
    const socket = activeSocket;
    if (!socket?.connected) {
      throw new ApiError('network', {
        message: `Cannot send ${name}: the socket is disconnected`,
      });
    }
    const reply: Reply<ClientEventReplies[Name]> = await socket
      .timeout(timeoutMs)
      .emitWithAck(name, payload)
      .catch(({ message }: Error) => {
        throw new ApiError(socket.connected ? 'timeout' : 'network', {
          message,
        });
      });
    if (!reply.ok) {
      throw parseErrorBody(reply.error);
    }
    return reply.data;
  }

  async function syncClock(options?: { timeoutMs: number }) {
    const { serverTimeMs } = await request('clock:sync', {}, options);
    clock.setTimeMs(serverTimeMs);
  }

  /** Skips the backoff delay, or checks that an open socket still reaches the server. */
  async function checkConnection({ shouldResync }: { shouldResync: boolean }) {
    if (status === 'offline') {
      retryCount = 0;
      openSocket();
    } else if (activeSocket && status === 'connected') {
      const isVerified = await verifySocket(activeSocket, CHECK_TIMEOUT_MS);
      if (isVerified && shouldResync) {
        resyncs.emit();
      }
    }
  }

  /** Skips the backoff delay. Resolves once connected, or after `REQUEST_TIMEOUT_MS`. */
  async function waitForConnection() {
    if (status === 'connected' || status === 'idle') {
      return;
    }
    void checkConnection({ shouldResync: false });
    await new Promise<void>(resolve => {
      const cancelTimeout = timer.startTimeout(stopWaiting, REQUEST_TIMEOUT_MS);
      const unsubscribe = resyncs.subscribe(stopWaiting);

      function stopWaiting() {
        cancelTimeout();
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    request,
    syncClock,
    checkConnection,
    waitForConnection,
    getServerTimeMs: clock.getTimeMs,
    getStatus: () => status,
    onStatusChange: statusChanges.subscribe,
    /** Fires whenever events may have been missed: on connect, on foreground and on `state:stale`. */
    onResync: resyncs.subscribe,
    on<Name extends keyof ServerEvents>(
      name: Name,
      handler: (payload: ServerEvents[Name]) => unknown,
    ): Unsubscribe {
      return serverEvents.subscribe(event => {
        if (event.name === name) {
          handler(event.payload as ServerEvents[Name]);
        }
      });
    },
    connect() {
      retryCount = 0;
      setStatus('connecting');
      openSocket();
    },
    disconnect() {
      closeSocket();
      setStatus('idle');
    },
    /** Replaces the socket without waiting for its ping timeout. */
    reportNetworkLoss() {
      if (activeSocket) {
        scheduleRetry(activeSocket);
        setStatus('offline');
      }
    },
  };
}
