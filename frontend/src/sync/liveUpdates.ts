import type { Network } from '../adapters/network/types';
import { createBackoffTimer } from './backoff';

const CLOSE_UNAUTHORIZED = 4401;

interface LiveUpdateOptions {
  network: Network;
  /** Read at each connection, since the token may have been renewed. */
  getSessionToken(): string | undefined;
  requestSync(): void;
}

/** Keeps a socket open that tells the app when to pull. Returns the function that closes it. */
export function subscribeToLiveUpdates(options: LiveUpdateOptions): () => void {
  const { network, getSessionToken, requestSync } = options;
  const reconnectTimer = createBackoffTimer();
  let socket = openSocket();

  function openSocket(): WebSocket {
    const newSocket = network.openWebSocket(`${network.apiUrl.replace(/^http/, 'ws')}/ws`);
    newSocket.onopen = () => newSocket.send(JSON.stringify({ sessionToken: getSessionToken() }));
    // Both messages mean "pull": `ready` covers the changes made while there was no socket.
    newSocket.onmessage = () => {
      reconnectTimer.reset();
      requestSync();
    };
    newSocket.onclose = ({ code }) => {
      // Only the HTTP response tells an expired session from a deleted account.
      if (code === CLOSE_UNAUTHORIZED) requestSync();
      reconnectTimer.schedule(() => {
        socket = openSocket();
      });
    };
    return newSocket;
  }

  return () => {
    reconnectTimer.reset();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
