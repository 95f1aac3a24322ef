import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});
