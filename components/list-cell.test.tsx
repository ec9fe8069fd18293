import { render, screen } from '@testing-library/react-native';

import { ListCell } from './list-cell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 54 } } };

async function renderCell(onLayout: () => void) {
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  const handleLayout = screen.getByTestId('cell').props.onLayout;
  return { deliverLayoutEvent: () => handleLayout(LAYOUT_EVENT) };
}

test('a late layout event of a removed row is dropped', async () => {
  const onLayout = jest.fn();
  const { deliverLayoutEvent } = await renderCell(onLayout);
  await screen.unmount();

  deliverLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});

test('a late layout event of a recycled cell goes to its new row', async () => {
  const { deliverLayoutEvent } = await renderCell(jest.fn());
  const onLayout = jest.fn();
  await screen.rerender(<ListCell testID="cell" onLayout={onLayout} />);

  deliverLayoutEvent();

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
