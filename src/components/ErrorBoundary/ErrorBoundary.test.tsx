import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '.';

it('renders a crashed tree again on Restart', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('shouldThrow is true');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  shouldThrow = false;
  await userEvent.press(
    screen.getByRole('button', { name: 'Restart Bellslip' }),
  );

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
