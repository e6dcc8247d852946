import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, renderApp } from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/interactions';

async function fillCredentials(password) {
  await userEvent.paste(await screen.findByLabelText('Email'), 'a@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), password);
}

it('stores the token in the keychain after creating an account', async () => {
  const { device } = await renderApp();
  await pressButton('Create account');
  await userEvent.press(screen.getByRole('radio', { name: 'I’m a student' }));
  await userEvent.paste(screen.getByLabelText('First and last name'), 'Maya');
  await fillCredentials('long enough');

  await pressButton('Create account');

  await screen.findByRole('tab', { name: 'Goals' });
  expect(JSON.parse(await device.services.secureStorage.read())).toMatchObject({
    token: expect.any(String),
  });
});

it('asks for a role instead of assuming one', async () => {
  await renderApp();
  await pressButton('Create account');

  await pressButton('Create account');

  expect(screen.getByText('Choose teacher or student')).toBeOnTheScreen();
});

it('names the minimum length of a short new password', async () => {
  await renderApp();
  await pressButton('Create account');

  await fillCredentials('short');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('says when a lockout ends', async () => {
  const lockout = createErrorResponse(429, 'tooManyAttempts', {
    retryAfterSeconds: 610,
  });
  await renderApp({ responses: { 'POST /auth/login': lockout } });
  await fillCredentials('long enough');

  await pressButton('Sign in');

  expect(await screen.findByText(/Try again in 11 minutes/)).toBeOnTheScreen();
});

it('carries the typed email over to the password reset', async () => {
  await renderApp();
  await fillCredentials('forgotten');

  await pressButton('Forgot password?');

  expect(
    screen.getByRole('heading', { name: 'Reset your password' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('a@example.com');
});

it('follows the first translated language of the device', async () => {
  await renderApp({ languageTags: ['vi-VN', 'es-MX', 'en-US'] });

  expect(
    await screen.findByRole('button', { name: 'Entrar' }),
  ).toBeOnTheScreen();
});
