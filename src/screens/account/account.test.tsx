import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderApp } from '../../../dev/testing';
import { pressButton, pressTab } from '../../../dev/testing/interactions';
import { createUserStorage } from '../../services/userStorage';

async function renderAccountTab(options) {
  const app = await renderApp(options);
  await pressTab('Account');
  return app;
}

async function renderWithDraft() {
  const app = await renderAccountTab({ role: 'teacher' });
  await createUserStorage(app.device.services.storage, app.user.id).write(
    'draft:new',
    {},
  );
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

it('warns about a draft before signing out', async () => {
  await renderWithDraft();

  await pressButton('Sign out');

  expect(await screen.findByText(/Signing out discards it/)).toBeOnTheScreen();
});

it('leaves no draft on the device after signing out', async () => {
  const { device } = await renderWithDraft();

  await signOut();

  await waitFor(async () =>
    expect(await device.services.storage.getAllKeys()).toEqual([]),
  );
});

it('removes the token from the keychain after signing out', async () => {
  const { device } = await renderAccountTab({ role: 'student' });

  await signOut();

  await waitFor(async () =>
    expect(await device.services.secureStorage.read()).toBeNull(),
  );
});

it('signs out when the stored drafts cannot be read', async () => {
  const { device } = await renderAccountTab({ role: 'student' });
  jest
    .spyOn(device.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('getAllKeys failed'));

  await signOut();

  expect(screen.queryByRole('tab', { name: 'Account' })).toBeNull();
});

it('signs out while offline', async () => {
  const { setOnline } = await renderAccountTab({ role: 'student' });
  await setOnline(false);

  await signOut();

  expect(screen.queryByRole('tab', { name: 'Account' })).toBeNull();
});

it('tells a student who sees their answers', async () => {
  await renderAccountTab({ role: 'student' });

  await pressButton('What’s stored and who sees it');

  expect(
    screen.getByText(/Classmates never see your answers/),
  ).toBeOnTheScreen();
});

it("applies the chosen theme to the system's dialogs", async () => {
  const { device } = await renderAccountTab({ role: 'student' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(device.state.colorScheme).toBe('dark');
});

it('asks before discarding an edited name', async () => {
  const { user } = await renderAccountTab({ role: 'student' });
  await pressButton(new RegExp(user.email));
  await userEvent.type(await screen.findByDisplayValue(user.displayName), 'x');

  await pressButton('Close');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('Password recovery', () => {
  const permission = {
    teacherId: 'teacher-1',
    teacherName: 'Ms. Alvarez',
    isAllowed: true,
  };
  const responses = {
    'GET /me/reset-permissions': { items: [permission] },
    'PUT /me/reset-permissions/{teacherId}': {
      ...permission,
      isAllowed: false,
    },
    'GET /me/password-resets': {
      items: [
        {
          id: 'reset-1',
          source: 'teacher',
          issuerName: 'Ms. Alvarez',
          resetAt: '2026-09-03T12:00:00Z',
        },
      ],
    },
  };

  it('lists each reset with its issuer', async () => {
    await renderAccountTab({ role: 'student', responses });

    await pressButton('Password recovery');

    expect(
      await screen.findByText('With a code from Ms. Alvarez'),
    ).toBeOnTheScreen();
  });

  it('reloads the permissions on pull to refresh', async () => {
    const { server } = await renderAccountTab({ role: 'student', responses });
    await pressButton('Password recovery');
    await screen.findByRole('switch', { name: 'Ms. Alvarez', checked: true });
    server.respond({
      'GET /me/reset-permissions': {
        items: [{ ...permission, isAllowed: false }],
      },
    });

    await act(() =>
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    );

    expect(
      await screen.findByRole('switch', {
        name: 'Ms. Alvarez',
        checked: false,
      }),
    ).toBeOnTheScreen();
  });

  it("withdraws a teacher's permission", async () => {
    const { server } = await renderAccountTab({ role: 'student', responses });
    await pressButton('Password recovery');

    await userEvent.press(
      await screen.findByRole('switch', { name: 'Ms. Alvarez' }),
    );

    await waitFor(() =>
      expect(
        server.getRequests('PUT /me/reset-permissions/{teacherId}'),
      ).toMatchObject([{ body: { isAllowed: false } }]),
    );
  });
});
