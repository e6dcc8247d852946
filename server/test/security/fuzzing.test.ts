import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { badValue, commonBadValues, getFuzzOptions } from './badValues.ts';
import {
  createFixture,
  getDatabaseFingerprint,
} from '../support/fullFixture.ts';
import {
  buildRequest,
  getPolicy,
  operations,
  sendRequest,
} from './operations.ts';

const server = await startTestServer();
const sharedFixture = await createFixture(server);

/** A copy of `container` with `value` at `path`. An index creates an array where there is none. */
function replaceAtPath(
  container,
  [key, ...otherKeys]: string[],
  value: unknown,
) {
  if (key === undefined) {
    return value;
  }
  const copy = key === '0' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceAtPath(copy[key], otherKeys, value);
  return copy;
}

describe('a valid request with one bad value', () => {
  const operationsWithInput = operations.filter(
    ({ inputPaths }) => inputPaths.length > 0,
  );

  it.each(operationsWithInput.map(operation => [operation.name, operation]))(
    'to %s succeeds, or gets a 4xx and writes nothing',
    async (_name, operation) => {
      const { inputPaths, method } = operation;
      const hasBody = inputPaths.some(([location]) => location === 'body');
      const fixture =
        hasBody && method !== 'get'
          ? await createFixture(server)
          : sharedFixture;
      const owner = fixture[getPolicy(operation).owner];

      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...inputPaths),
          badValue,
          async (inputPath, value) => {
            const request = replaceAtPath(
              buildRequest(operation, fixture),
              inputPath,
              value,
            );
            const fingerprint = await getDatabaseFingerprint(server);

            const response = await sendRequest(owner, operation, request);

            expect(response.status).toBeLessThan(500);
            if (response.status >= 400) {
              expect(response.body).toHaveProperty('code');
              expect(await getDatabaseFingerprint(server)).toEqual(fingerprint);
            }
          },
        ),
        {
          ...getFuzzOptions(inputPaths.length),
          examples: inputPaths.flatMap(inputPath =>
            commonBadValues.map(value => [inputPath, value]),
          ),
        },
      );
    },
  );
});

describe('a socket', () => {
  const smallBadValue = badValue.filter(
    value => String(JSON.stringify(value)).length < 1500,
  );
  const message = fc.oneof(
    smallBadValue,
    fc.record({ sessionId: smallBadValue }),
  );

  it.each(['joinSession', 'leaveSession', 'roomEvents', 'error', 'unknown'])(
    'still works after bad %s events',
    async eventName => {
      const socket = await connectSocket(sharedFixture.student);
      const sessionId = sharedFixture.session.id;

      await fc.assert(
        fc.asyncProperty(fc.array(message, { maxLength: 2 }), async args => {
          socket.emit(eventName, ...args);

          expect(
            await socket
              .timeout(30_000)
              .emitWithAck('joinSession', { sessionId }),
          ).toEqual({ ok: true });
        }),
        getFuzzOptions(4),
      );
    },
  );

  it('is refused for any bad token', async () => {
    await fc.assert(
      fc.asyncProperty(smallBadValue, async token => {
        await expect(
          connectSocket({ url: server.url, token }),
        ).rejects.toMatchObject({
          data: { code: 'invalidToken' },
        });
      }),
      getFuzzOptions(2),
    );
  });

  it('is closed by an oversized message', async () => {
    const socket = await connectSocket(sharedFixture.student);
    const disconnection = waitForEvent(socket, 'disconnect');

    socket.emit('joinSession', { sessionId: 'x'.repeat(100_000) });

    expect(await disconnection).toBe('transport close');
  });
});
