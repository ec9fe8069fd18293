import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { PAPER_THEMES } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

import { Sheet } from './sheet';
import { SearchField, TextField } from './text-field';

afterEach(() => {
  jest.restoreAllMocks();
});

async function renderSheet(children: ReactNode = null) {
  const onClose = jest.fn();
  await render(
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={PAPER_THEMES.light}>
        <Sheet title="Pause" onClose={onClose}>
          {children}
        </Sheet>
      </PaperProvider>
    </I18nextProvider>,
  );
  return { onClose, outside: await screen.findByTestId('sheet-outside') };
}

test('a tap outside the sheet closes it', async () => {
  const { onClose, outside } = await renderSheet();

  await fireEvent.press(outside);

  expect(onClose).toHaveBeenCalled();
});

test('with the keyboard open, a tap outside the sheet closes only the keyboard', async () => {
  const { onClose, outside } = await renderSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEvent.press(outside);

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('when the keyboard opens, the sheet scrolls to the focused field and its label', async () => {
  await renderSheet();
  const measureLayout = (_content: unknown, onSuccess: (left: number, top: number) => void) =>
    onSuccess(16, 332);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300 });
});

test('the hardware Back button closes only the sheet', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderSheet();
  const handleBack = addListener.mock.lastCall![1] as () => boolean;

  const isHandled = await act(async () => handleBack());

  expect([isHandled, onClose.mock.calls.length]).toEqual([true, 1]);
});

describe('closing a sheet after typing', () => {
  async function typeAndClose(field: ReactNode) {
    const { onClose } = await renderSheet(field);
    await fireEvent.changeText(screen.getByLabelText('Reason'), 'Waiting for a seal');
    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    return onClose;
  }

  test('asks first', async () => {
    const onClose = await typeAndClose(<TextField label="Reason" />);

    expect(screen.getByText('What you typed is not saved yet.')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes it once the user agrees', async () => {
    const onClose = await typeAndClose(<TextField label="Reason" />);

    await fireEvent.press(screen.getByRole('button', { name: 'Close without saving' }));

    expect(onClose).toHaveBeenCalled();
  });

  test('does not ask about a search', async () => {
    const onClose = await typeAndClose(
      <SearchField label="Reason" value="" onChangeText={jest.fn()} />,
    );

    expect(onClose).toHaveBeenCalled();
  });
});
