import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createClient,
  generateCredentials,
  registerTeacher,
} from '../support/clients.ts';
import { resetPassword, saveResetCode } from '../support/recovery.ts';
import {
  connectToSession,
  createOpenQuestionRun,
  submitResponse,
  textQuestion,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function findLogged(secrets: string[]) {
  const log = server.logLines.join('');
  return secrets.filter(secret => log.includes(secret));
}

describe('the log', () => {
  it('has a JSON line for each request, with the id that the response carries', async () => {
    const { headers } = await createClient(server).get('/health');

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      req: { id: headers['x-request-id'], method: 'GET', path: '/health' },
      res: { status: 200 },
    });
  });

  it('holds no token, password, email, reset code or answer', async () => {
    const { student, session, questionRun } = await createOpenQuestionRun(
      server,
      { questions: [textQuestion] },
    );
    await connectToSession(student, session);
    await submitResponse(student, questionRun, 'photosynthesis').expect(200);
    const resetCode = await saveResetCode(student);
    await resetPassword(student, resetCode).expect(200);

    expect(
      findLogged([
        student.token,
        student.password,
        student.email,
        resetCode,
        'photosynthesis',
      ]),
    ).toEqual([]);
  });

  it('holds no query string', async () => {
    const teacher = await registerTeacher(server);

    await teacher.get('/assessments?query=mitosis').expect(200);

    expect(findLogged(['mitosis'])).toEqual([]);
  });

  it('names the cause of a failed query without its values', async () => {
    const { pool } = server.context;
    await pool.query(
      'alter table users add constraint reject_all check (false) not valid',
    );
    onTestFinished(() =>
      pool.query('alter table users drop constraint reject_all'),
    );
    const credentials = generateCredentials();

    await createClient(server)
      .post('/auth/register', {
        ...credentials,
        role: 'student',
        displayName: 'Ava',
      })
      .expect(500);

    expect(findLogged(['reject_all', credentials.email, '$argon2'])).toEqual([
      'reject_all',
    ]);
  });
});
