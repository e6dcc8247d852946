import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

const date = new Date(2027, 2, 15);

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDatePicker
      isVisible
      date={date}
      locale="es"
      isDark={false}
      confirmLabel="Listo"
      cancelLabel="Cancelar"
      {...handlers}
    />,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

it('confirms the shown date', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Listo' }));

  expect(onConfirm).toHaveBeenCalledWith(date);
});

it('opens in landscape', () => {
  renderPicker();

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain(
    'landscape',
  );
});

it('cancels', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancelar' }));

  expect(onCancel).toHaveBeenCalled();
});
