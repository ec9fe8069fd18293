import type { DeviceServices } from '@/lib/device/types';
import { nativeCrypto } from '@/lib/native/crypto';

import { createBrowserDatabase } from './database';
import { browserDatePicker } from './date-picker';
import { browserDocumentServices } from './document';
import { browserFiles } from './files';
import { browserImages } from './images';
import { browserNetwork, fetchWithFaults } from './network';
import { browserPrinting, browserSharing } from './output';
import { browserRealtimeServices } from './realtime';
import { browserScanServices } from './scan';
import { browserSecureStorage } from './secure-storage';
import { createSignInBrowser } from './sign-in-browser';
import { useControls } from '../preview/controls';

export function createBrowserServices(): DeviceServices {
  return {
    apiUrl: useControls.getState().apiUrl,
    fetch: fetchWithFaults,
    clock: { now: () => new Date() },
    crypto: nativeCrypto,
    database: createBrowserDatabase(),
    datePicker: browserDatePicker,
    files: browserFiles,
    images: browserImages,
    network: browserNetwork,
    ...browserScanServices,
    ...browserDocumentServices,
    ...browserRealtimeServices,
    printing: browserPrinting,
    sharing: browserSharing,
    secureStorage: browserSecureStorage,
    signInBrowser: createSignInBrowser(),
  };
}
