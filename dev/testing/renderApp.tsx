import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import type { User } from '../../src/services/api/types';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { FakeResponses } from '../fakes/endpoints';
import { startFakeServer, type FakeServer } from '../fakes/startFakeServer';

interface RenderAppOptions {
  /** Without a role, the app starts signed out. */
  role?: User['role'];
  user?: Partial<User>;
  responses?: FakeResponses;
  languageTags?: string[];
}

const servers: FakeServer[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(servers.splice(0).map(server => server.close()));
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
});

/** Renders the whole app against a fake server and device. Signed in, it resolves once the socket connects. */
export async function renderApp({
  role,
  user,
  responses = {},
  languageTags,
}: RenderAppOptions = {}) {
  // Responses, socket events and timers arrive in real time, which `act` cannot wrap.
  // Testing Library still runs its own renders and events inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const server = await startFakeServer();
  servers.push(server);
  server.respond(responses);

  const device = createFakeDevice({ apiUrl: server.url, languageTags });
  const authSession = role ? server.register({ role, ...user }) : null;
  if (authSession) {
    await device.services.secureStorage.write(JSON.stringify(authSession));
  }

  render(<App services={device.services} />);
  await waitFor(() => expect(server.isConnected()).toBe(authSession !== null));

  return {
    server,
    device,
    user: authSession?.user,
    /** Sets the device's network status, and closes or allows the socket to match. */
    setOnline: (isOnline: boolean) =>
      act(async () => {
        server.setAcceptingSockets(isOnline);
        device.setNetworkStatus(isOnline);
      }),
  };
}
