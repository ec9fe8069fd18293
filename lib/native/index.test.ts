import { printToFileAsync } from 'expo-print';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createNativeServices } from '.';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-nfc-manager', () => ({ NfcTech: {}, NfcError: {} }));
jest.mock('react-native-pdf', () => () => null);

const services = createNativeServices('https://server.test/');

test('a bundle without a server address names the missing setting', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test('the server address loses its trailing slash', () => {
  expect(services.apiUrl).toBe('https://server.test');
});

test('tokens stay on this device, and are writable while it is locked', async () => {
  await services.secureStorage.set('tokens', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  [{ type: 'success', url: 'rivetlog://auth/callback?code=1' }, 'rivetlog://auth/callback?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('a sign-in page that ends with %j resolves to %s', async (result, expectedUrl) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as never);

  expect(await services.signInBrowser.open('https://server.test/sign-in')).toBe(expectedUrl);
});

test('a PDF is rendered on A4 pages', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/report.pdf', numberOfPages: 1 });

  expect(await services.printing.createPdf('<p>Report</p>')).toBe('file:///cache/report.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Report</p>', width: 595, height: 842 });
});
