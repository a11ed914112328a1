// Tests the NetworkMonitor against a mock of NetInfo.
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const library = NetInfo as unknown as Record<keyof typeof NetInfo, jest.Mock>;
const API_URL = 'https://api.example.com';

it("probes the server's health route", () => {
  createNativeNetworkMonitor(API_URL);

  expect(library.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
  });
});

it.each([
  [200, true],
  [503, false],
])('treats a probe with status %i as reachable: %s', async (status, expected) => {
  createNativeNetworkMonitor(API_URL);

  const [{ reachabilityTest }] = library.configure.mock.lastCall;
  expect(await reachabilityTest({ status })).toBe(expected);
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [false, false, false],
  [true, false, Platform.OS === 'android'],
])(
  'maps isConnected %s and isInternetReachable %s to %s',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNativeNetworkMonitor(API_URL).subscribe(listener);

    library.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
