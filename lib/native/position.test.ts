import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { PermissionDeniedError } from '@/lib/device/errors';

import { nativePosition } from './position';

jest.mock('expo-location');

beforeEach(() => {
  const coords = { latitude: 45.81, longitude: 4.86, accuracy: 8 };
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords } as never);
});

test('the position comes with its accuracy', async () => {
  expect(await nativePosition.getCurrentPosition()).toEqual({
    lat: 45.81,
    lng: 4.86,
    accuracyMetres: 8,
  });
});

test("a position does not depend on Android's network location", async () => {
  await nativePosition.getCurrentPosition();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('a denied permission is reported', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never);

  await expect(nativePosition.getCurrentPosition()).rejects.toEqual(
    new PermissionDeniedError('location'),
  );
});

test('location services that are off are reported', async () => {
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(false);

  await expect(nativePosition.getCurrentPosition()).rejects.toMatchObject({
    messageKey: 'locations.position.servicesOff',
  });
});

test('a failure to get a fix is reported', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));

  await expect(nativePosition.getCurrentPosition()).rejects.toMatchObject({
    messageKey: 'locations.position.unavailable',
  });
});
