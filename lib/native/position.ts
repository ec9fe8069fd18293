import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { PermissionDeniedError } from '@/lib/device/errors';
import type { PositionService } from '@/lib/device/scan';
import { RuleError } from '@/lib/errors';

// By default, Android refuses a GPS fix to a user who declines its network location dialog.
const POSITION_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

export const nativePosition: PositionService = {
  async getCurrentPosition() {
    if (!(await hasServicesEnabledAsync())) throw new RuleError('locations.position.servicesOff');
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('location');
    const { coords } = await getCurrentPositionAsync(POSITION_OPTIONS).catch(() => {
      throw new RuleError('locations.position.unavailable');
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
  },
};
