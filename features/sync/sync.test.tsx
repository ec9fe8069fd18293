import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Keyboard } from 'react-native';

import { readOutbox } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';
import { conflictOn, createSyncedDevice, rejectEntries } from '@/tests/support/sync';

async function renderRejectedLocation() {
  const device = await createSyncedDevice();
  await device.createLocation('Boiler house');
  rejectEntries(device, 'forbidden');
  await device.sync();
  await renderApp(device, { path: 'sync' });
  return device;
}

test('an empty outbox says that there is nothing to send', async () => {
  await renderApp(await createSyncedDevice(), { path: 'sync' });

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});

test('a rejected change shows what was entered and why it was refused', async () => {
  await renderRejectedLocation();

  expect(await screen.findByText('Location name')).toBeOnTheScreen();
  expect(screen.getByTestId('rejected-change')).toHaveTextContent(
    /do not have the right.*Boiler house/,
  );
});

test('editing a rejected change queues the corrected value', async () => {
  const { workspace } = await renderRejectedLocation();

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await fireEvent.changeText(await screen.findByLabelText('Location name'), 'Boiler room');
  await fireEvent.press(screen.getByRole('button', { name: 'Send again' }));

  await waitFor(() => expect(screen.queryByTestId('rejected-change')).toBeNull());
  expect(await readOutbox(workspace)).toMatchObject([
    { state: 'queued', payload: { name: 'Boiler room' } },
  ]);
});

test.each([
  ['a text', { report: 'Mine' }, ['Keep both', 'Use mine', 'Dismiss']],
  ['a value', { priority: 1 }, ['Use mine', 'Dismiss']],
  ['a status', { status: 'in_progress' }, ['Copy', 'Dismiss']],
] as const)(
  'a conflict over %s offers the choices that can work',
  async (_name, values, expectedLabels) => {
    const device = await createSyncedDevice();
    await device.editWork(values);
    conflictOn(device, ...Object.keys(values));
    await device.sync();

    await renderApp(device, { path: 'sync' });

    await screen.findByText(/^Yours · /);
    const buttons = screen.getAllByRole('button', { name: /Keep both|Use mine|Copy|Dismiss/ });
    expect(
      buttons.map((button) => button.props['aria-label'] ?? button.props.accessibilityLabel),
    ).toEqual(expectedLabels);
  },
);

test('resolving a conflict takes the focus from the field being edited', async () => {
  const device = await createSyncedDevice();
  await device.editWork({ report: 'Mine' });
  conflictOn(device, 'report');
  await device.sync();
  await renderApp(device, { path: 'sync' });
  const button = await screen.findByRole('button', { name: 'Keep both' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEvent.press(button);

  await waitFor(() => expect(screen.queryByTestId('conflict-note')).toBeNull());
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a rejected change offers a reference that was left empty', async () => {
  await renderRejectedLocation();

  await fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(await screen.findByRole('button', { name: 'Inside: Choose' })).toBeOnTheScreen();
});

test('returning to the foreground syncs', async () => {
  const device = await createSyncedDevice();
  await device.createLocation('Boiler house');
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(device, { path: 'sync' });
  await screen.findByText(/^Offline/);
  // The network returns without an event, as it can while the app is suspended.
  device.services.network.isOnline = async () => true;

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');

  await waitFor(async () => expect(await device.countPending()).toBe(0));
});
