import { describe, expect, it } from 'vitest';
import { createClient } from '../support/clients.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const directServer = await startTestServer();
const proxiedServer = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1' });

async function getClientAddress(server: TestServer, forwardedFor: string) {
  const { headers } = await createClient(server)
    .get('/health')
    .set('X-Forwarded-For', forwardedFor);
  const line = server.logLines.find(item =>
    item.includes(headers['x-request-id']),
  );
  return JSON.parse(line).req.clientAddress;
}

describe("the client's address", () => {
  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await getClientAddress(directServer, '203.0.113.7')).toBe(
      '127.0.0.1',
    );
  });

  it('comes from X-Forwarded-For behind a trusted proxy', async () => {
    expect(await getClientAddress(proxiedServer, '203.0.113.7')).toBe(
      '203.0.113.7',
    );
  });

  it('ignores entries that the client put before that of the proxy', async () => {
    expect(
      await getClientAddress(proxiedServer, '198.51.100.1, 203.0.113.7'),
    ).toBe('203.0.113.7');
  });
});
