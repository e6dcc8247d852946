import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '.';

it('starts signed in as the given role', async () => {
  await renderApp({ role: 'student' });

  expect(await screen.findByRole('tab', { name: 'Goals' })).toBeOnTheScreen();
});

it('records the requests that the app sends', async () => {
  const { server } = await renderApp();

  await userEvent.paste(await screen.findByLabelText('Email'), 'a@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'not registered');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByText('Email or password is incorrect');
  expect(server.getRequests('POST /auth/login')).toMatchObject([
    { body: { email: 'a@example.com' } },
  ]);
});

it('closes the socket when set offline', async () => {
  const { server, setOnline } = await renderApp({ role: 'teacher' });

  await setOnline(false);

  await waitFor(() => expect(server.isConnected()).toBe(false));
});
