import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last match, which is the one in the topmost screen or sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.reduce((_previous, button) => button));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
