import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(apiUrl: string): Network {
  // Only the link state is used, so NetInfo need not probe its default third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    // `isConnected` is null while unknown: a request is then worth trying.
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
