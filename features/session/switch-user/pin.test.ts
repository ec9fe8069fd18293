import type { DeviceServices, SignInBrowser } from '@/lib/device/types';
import { loadViewer } from '@/lib/viewer';
import { updatePreferences, usePreferences } from '@/stores/preferences';
import { findProfile, restoreProfiles, useProfiles } from '@/stores/profiles';
import { useSession } from '@/stores/session';
import { createTestDevice, USER_ID } from '@/tests/support/device';

import { lockSession, MAX_PIN_ATTEMPTS, savePin, unlockSession } from './pin';
import { expireSession, signIn } from '../mutations';

const PIN = '4821';

async function createLockedDevice() {
  const { services, workspace } = await createTestDevice();
  const { account } = workspace;
  const viewer = (await workspace.database.read((orm) => loadViewer(orm, account)))!;
  await savePin(services, viewer, PIN);
  await lockSession(services, viewer);
  services.network.setOnline(false);

  /** Resolves to whether the session opened. */
  async function tryPin(pin: string) {
    await unlockSession(services, account, pin).catch(() => undefined);
    return useSession.getState().account !== null;
  }

  async function enterWrongPins(count: number) {
    for (let index = 0; index < count; index += 1) await tryPin('0000');
  }

  function signInWithPassword() {
    const signInBrowser: SignInBrowser = {
      redirectUri: 'rivetlog://auth/callback',
      open: async (url) =>
        `rivetlog://auth/callback?code=code&state=${new URL(url).searchParams.get('state')}`,
    };
    services.network.setOnline(true);
    return signIn({ ...services, signInBrowser } as unknown as DeviceServices, 'demo', 'en');
  }

  return { services, account, viewer, tryPin, enterWrongPins, signInWithPassword };
}

test('the PIN opens the session offline', async () => {
  const { tryPin } = await createLockedDevice();

  expect(await tryPin(PIN)).toBe(true);
});

test('a wrong PIN says how many attempts are left', async () => {
  const { services, account } = await createLockedDevice();

  await expect(unlockSession(services, account, '0000')).rejects.toMatchObject({
    messageKey: 'switchUser.wrongPin',
    values: { count: MAX_PIN_ATTEMPTS - 1 },
  });
});

test('the right PIN at the last attempt resets the count', async () => {
  const { tryPin, enterWrongPins } = await createLockedDevice();
  await enterWrongPins(MAX_PIN_ATTEMPTS - 1);

  await tryPin(PIN);

  expect(findProfile(USER_ID)?.failedAttemptCount).toBe(0);
});

test('wrong PINs add up across a restart, and then block the right one', async () => {
  const { services, tryPin, enterWrongPins } = await createLockedDevice();
  await enterWrongPins(MAX_PIN_ATTEMPTS - 1);
  useProfiles.setState(useProfiles.getInitialState());
  await restoreProfiles(services.secureStorage);
  await enterWrongPins(1);

  expect(await tryPin(PIN)).toBe(false);
});

test('a PIN is not checked when its attempt cannot be stored', async () => {
  const { services, tryPin } = await createLockedDevice();
  jest.spyOn(services.secureStorage, 'set').mockRejectedValueOnce(new Error('ENOSPC'));

  expect(await tryPin(PIN)).toBe(false);
});

test('the PIN does not open an expired session', async () => {
  const { services, account, tryPin } = await createLockedDevice();
  await expireSession(services, account);

  expect(await tryPin(PIN)).toBe(false);
});

test("another user's expiry leaves the active session open", async () => {
  const { services, account, tryPin } = await createLockedDevice();
  await tryPin(PIN);

  await expireSession(services, { ...account, userId: 'another user' });

  expect(useSession.getState().account).toEqual(account);
});

test("unlocking restores the user's language", async () => {
  const { services, viewer, tryPin } = await createLockedDevice();
  await updatePreferences(services.secureStorage, { language: 'fr' });
  await lockSession(services, viewer);
  await updatePreferences(services.secureStorage, { language: 'en' });

  await tryPin(PIN);

  expect(usePreferences.getState().language).toBe('fr');
});

test('signing in after an expiry restores the language that the user last had', async () => {
  usePreferences.setState({ language: 'system' });
  const { services, account, tryPin, signInWithPassword } = await createLockedDevice();
  await tryPin(PIN);
  await updatePreferences(services.secureStorage, { language: 'fr' });
  await expireSession(services, account);
  await updatePreferences(services.secureStorage, { language: 'en' });

  await signInWithPassword();

  expect(usePreferences.getState().language).toBe('fr');
});
