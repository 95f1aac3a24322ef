export interface Network {
  /** The backend's address, with no trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
