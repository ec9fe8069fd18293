import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('the state %j counts as online: %s', async (state, expected) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(state as NetInfoState);

  expect(await createNativeNetwork().isOnline()).toBe(expected);
});

test("NetInfo's probe of a third-party address is off", () => {
  createNativeNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('a change of signal strength is not reported as a reconnection', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emit({ type: 'wifi', isConnected: true, details: { strength: 80 } } as NetInfoState);
  emit({ type: 'wifi', isConnected: true, details: { strength: 40 } } as NetInfoState);
  emit({ type: 'none', isConnected: false } as NetInfoState);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
