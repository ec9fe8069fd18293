import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/app';
import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import type { DeviceServices } from '@/lib/device/types';

import { addCleanup, type createTestServices, type TestDevice } from './device';
import { createDocumentServices } from './document-services';
import { createRealtimeServices } from './realtime-services';
import { createScanServices } from './scan-services';

type TestServices = ReturnType<typeof createTestServices>;

/** Stands in for the parts of a phone that only the UI uses. */
function buildDeviceServices({ services, createCacheFile }: TestServices): DeviceServices {
  const createImage = () => ({ uri: createCacheFile(), width: 4000, height: 3000 });
  return {
    ...services,
    ...createRealtimeServices(),
    ...createDocumentServices(),
    ...createScanServices(createImage),
    datePicker: { presentation: 'inline', View: () => null },
    images: {
      pickPhotos: async () => [createImage()],
      resize: async (image) => image.uri,
    },
    printing: { createPdf: async (html) => createCacheFile(html) },
    sharing: { shareFile: async () => undefined, shareText: async () => undefined },
    signInBrowser: {
      redirectUri: 'rivetlog://auth/callback',
      open: async (url) =>
        `rivetlog://auth/callback?code=code&state=${new URL(url).searchParams.get('state')}`,
    },
  };
}

interface RenderOptions {
  /** The deep link that the app opens on, such as `work/<id>`. */
  path?: string;
  services?: Partial<DeviceServices>;
}

/** Renders the whole app as it is when nobody is signed in. */
export async function renderSignedOutApp(
  testServices: TestServices,
  { path, services }: RenderOptions = {},
) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `rivetlog://${path}` : null);
  const { unmount } = await render(
    <App services={{ ...buildDeviceServices(testServices), ...services }} />,
  );
  addCleanup(unmount);
}

/** Renders the whole app, signed in and offline, on the database of `device`. */
export async function renderApp(device: TestDevice, options?: RenderOptions) {
  const session = { account: FAKE_ACCOUNT, organisationCode: 'demo', hasExpired: false };
  await device.services.secureStorage.set('session', JSON.stringify(session));
  device.services.network.setOnline(false);
  await renderSignedOutApp(device, options);
}
