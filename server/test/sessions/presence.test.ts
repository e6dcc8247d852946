import { describe, expect, it } from 'vitest';
import {
  connectToSession,
  createLiveSession,
  getTeacherSnapshot,
} from '../support/sessions.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Resolves when a presence event lists exactly `students`. */
function waitForPresence(socket, students) {
  const expectedIds = students.map(student => student.id).join();
  return new Promise(resolve => {
    socket.on('presenceChanged', event => {
      if (event.connectedStudentIds.join() === expectedIds) {
        resolve(event);
      }
    });
  });
}

async function isConnected(teacher, session) {
  return (await getTeacherSnapshot(teacher, session)).students[0].isConnected;
}

describe('presence', () => {
  it('excludes a student who has not joined the session room', async () => {
    const { teacher, student, session } = await createLiveSession(server);

    await connectSocket(student);

    expect(await isConnected(teacher, session)).toBe(false);
  });

  it('lists a student once for two devices', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    await connectToSession(student, session);
    const event = waitForPresence(await connectToSession(teacher, session), [
      student,
    ]);

    await connectToSession(student, session);

    expect(await event).toMatchObject({ sessionId: session.id });
  });

  it('drops a student who disconnects', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    const socket = await connectToSession(student, session);
    const event = waitForPresence(await connectToSession(teacher, session), []);

    socket.disconnect();

    expect(await event).toMatchObject({ sessionId: session.id });
  });

  it('keeps a student whose other device leaves', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    await connectToSession(student, session);
    const socket = await connectToSession(student, session);

    await socket.emitWithAck('leaveSession', { sessionId: session.id });

    expect(await isConnected(teacher, session)).toBe(true);
  });

  it('applies a leave that follows a join at once', async () => {
    const { teacher, student, session } = await createLiveSession(server);
    const socket = await connectSocket(student);
    const message = { sessionId: session.id };

    await Promise.all([
      socket.emitWithAck('joinSession', message),
      socket.emitWithAck('leaveSession', message),
    ]);

    expect(await isConnected(teacher, session)).toBe(false);
  });
});
