import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { DeviceServices, SecureStorage, SignInBrowser } from '@/lib/device/types';

import { nativeCrypto } from './crypto';
import { nativeDatabase } from './database';
import { nativeDatePicker } from './date-picker';
import { nativeDocumentServices } from './document';
import { nativeFiles } from './files';
import { nativeImages } from './images';
import { createNativeNetwork } from './network';
import { nativePrinting, nativeSharing } from './output';
import { nativeRealtimeServices } from './realtime';
import { nativeScanServices } from './scan';

const REDIRECT_URI = 'rivetlog://auth/callback';

// A sync that is under way when the phone locks must still be able to store its new tokens.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const signInBrowser: SignInBrowser = {
  redirectUri: REDIRECT_URI,
  async open(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};

export function createNativeServices(apiUrl: string | undefined): DeviceServices {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (url, init) => fetch(url, init),
    clock: { now: () => new Date() },
    crypto: nativeCrypto,
    database: nativeDatabase,
    datePicker: nativeDatePicker,
    files: nativeFiles,
    images: nativeImages,
    network: createNativeNetwork(),
    ...nativeScanServices,
    ...nativeDocumentServices,
    ...nativeRealtimeServices,
    printing: nativePrinting,
    secureStorage,
    sharing: nativeSharing,
    signInBrowser,
  };
}
