import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp } from '../../dev/testing';

const OFFLINE_TEXT = "You're offline";

async function renderConnectedApp() {
  const app = await renderApp({ role: 'student' });
  await screen.findByRole('tab', { name: 'Home' });
  return {
    ...app,
    countUserRequests: () => app.server.getRequests('GET /me').length,
  };
}

it('is online again once the socket connects, although the device reports offline', async () => {
  const { device } = await renderConnectedApp();

  act(() => device.setNetworkStatus(false));

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(OFFLINE_TEXT)).toBeNull());
});

it('refetches its queries after the server accepts sockets again', async () => {
  const { server, countUserRequests } = await renderConnectedApp();
  server.setAcceptingSockets(false);
  await screen.findByText(OFFLINE_TEXT);
  const requestCount = countUserRequests();

  server.setAcceptingSockets(true);

  await waitFor(() =>
    expect(countUserRequests()).toBeGreaterThan(requestCount),
  );
});

it('shows changes made while it was in the background', async () => {
  AppState.addEventListener.mockClear();
  const { server, user } = await renderConnectedApp();
  const setAppState = state =>
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      ),
    );
  await waitFor(() => expect(server.getRequests('GET /me')).not.toEqual([]));
  setAppState('background');
  server.respond({ 'GET /me': { ...user, displayName: 'Renamed Student' } });

  setAppState('active');

  expect(await screen.findByText('Hi, Renamed')).toBeOnTheScreen();
});
