import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { limits } from '../../src/limits.ts';
import { createClient, registerTeacher } from '../support/clients.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function postRawBody(content: string) {
  return supertest(server.url).post('/auth/login').type('json').send(content);
}

describe('a response', () => {
  it.each(['/health', '/unknown'])(
    'from %s has the security headers',
    async path => {
      const { headers } = await createClient(server).get(path);

      expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining('default-src'),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    },
  );
});

describe('a malformed request', () => {
  it('gets 404 for an unknown route', async () => {
    const response = await createClient(server).get('/unknown');

    expect([response.status, response.body.code]).toEqual([404, 'notFound']);
  });

  it('gets 400 for invalid JSON, without an echo of the body', async () => {
    const response = await postRawBody('{"password": hunter22}');

    expect([response.status, response.body.code]).toEqual([
      400,
      'invalidInput',
    ]);
    expect(response.text).not.toContain('hunter22');
  });

  it('gets 413 for a body over 1 MB', async () => {
    const email = 'x'.repeat(limits.requestBodyMaxBytes);

    const response = await postRawBody(JSON.stringify({ email }));

    expect([response.status, response.body.code]).toEqual([
      413,
      'payloadTooLarge',
    ]);
  });

  it('gets 400 for invalid percent-encoding in the path', async () => {
    const teacher = await registerTeacher(server);

    const response = await teacher.post(
      '/classes/%E0%A4/students/x/reset-code',
    );

    expect([response.status, response.body.code]).toEqual([
      400,
      'invalidInput',
    ]);
  });
});
