import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestDevice, createTestServices } from '@/tests/support/device';
import { renderApp, renderSignedOutApp } from '@/tests/support/render-app';

const SIGN_IN_REDIRECT_PATH = 'auth/callback?code=code&state=state';

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

async function deliverLink(path: string) {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls.map((call) => call[1]);
  await act(async () => listeners.forEach((listener) => listener({ url: `rivetlog://${path}` })));
}

async function signIn() {
  await fireEvent.changeText(await screen.findByLabelText('Organisation code'), 'demo');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

test('a link opens its screen while the app is running', async () => {
  await renderApp(await createTestDevice());
  await findHeading('Today');

  await deliverLink('settings');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('a link that arrives before sign-in opens after it', async () => {
  await renderSignedOutApp(createTestServices());

  await deliverLink('settings');
  await signIn();

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('the sign-in redirect does not replace the link that launched the app', async () => {
  await renderSignedOutApp(createTestServices(), { path: 'settings' });

  await deliverLink(SIGN_IN_REDIRECT_PATH);
  await signIn();

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

test('after a restart by the sign-in redirect, signing in again opens Today', async () => {
  await renderSignedOutApp(createTestServices(), { path: SIGN_IN_REDIRECT_PATH });

  await signIn();

  expect(await findHeading('Today')).toBeOnTheScreen();
});
