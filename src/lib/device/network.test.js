import NetInfo from '@react-native-community/netinfo';
import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability request is switched off', () => {
  createDeviceNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s counts as online: %s', (isConnected, expected) => {
  const network = createDeviceNetwork();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected, isInternetReachable: false });

  expect(network.getIsOnline()).toBe(expected);
});
