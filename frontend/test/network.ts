import type { Network } from '../src/adapters/network/types';

export const TEST_API_URL = 'http://api.test';

type SocketEventType = 'open' | 'message' | 'close' | 'error';
type SocketListener = (event: object) => void;

/** A client socket whose server side the test plays, through the `emit` methods. */
class FakeWebSocket {
  readonly sentMessages: string[] = [];
  readyState = 0;
  onopen: SocketListener | null = null;
  onmessage: SocketListener | null = null;
  onclose: SocketListener | null = null;
  onerror: SocketListener | null = null;
  private listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  constructor(readonly url: string) {}

  addEventListener(type: SocketEventType, listener: SocketListener) {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type: SocketEventType, listener: SocketListener) {
    this.listeners = this.listeners.filter(
      (entry) => entry.type !== type || entry.listener !== listener,
    );
  }

  send(message: string) {
    this.sentMessages.push(message);
  }

  close(code = 1000) {
    this.emitClose(code);
  }

  emitOpen() {
    this.readyState = 1;
    this.emit('open', {});
  }

  emitMessage(data: string) {
    this.emit('message', { data });
  }

  emitClose(code = 1006) {
    if (this.readyState === 3) return;
    this.readyState = 3;
    this.emit('close', { code });
  }

  private emit(type: SocketEventType, event: object) {
    this[`on${type}`]?.(event);
    for (const entry of this.listeners) if (entry.type === type) entry.listener(event);
  }
}

interface TestNetwork extends Network {
  /** Every socket that the app opened, oldest first. */
  sockets: FakeWebSocket[];
  /** Sets the function that answers requests. Until then, every request fails. */
  connectBackend(handleRequest: Network['fetch']): void;
  /** Going offline also fails requests and closes the sockets. */
  setOnline(isOnline: boolean): void;
}

export function createTestNetwork(apiUrl = TEST_API_URL): TestNetwork {
  const sockets: FakeWebSocket[] = [];
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let backend: Network['fetch'] | null = null;
  let isOnline = true;

  return {
    apiUrl,
    sockets,
    async fetch(request) {
      if (!isOnline || !backend) throw new TypeError('Network request failed');
      return backend(request);
    },
    openWebSocket(url) {
      const socket = new FakeWebSocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },
    connectBackend(handleRequest) {
      backend = handleRequest;
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of connectivityListeners) listener(isOnline);
      if (!isOnline) for (const socket of [...sockets]) socket.emitClose();
    },
  };
}
