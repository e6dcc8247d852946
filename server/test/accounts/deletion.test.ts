import { describe, expect, it } from 'vitest';
import { createAssessment, createTarget } from '../support/assessments.ts';
import {
  createClient,
  registerTeacher,
  type TestUser,
} from '../support/clients.ts';
import { createOrgWithMember } from '../support/orgs.ts';
import { createClassWithStudent } from '../support/classes.ts';
import {
  createOpenQuestionRun,
  endSession,
  getStudentSnapshot,
  submitResponse,
} from '../support/sessions.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/testServer.ts';
import { createFixture } from '../support/fullFixture.ts';
import {
  CORRECT,
  createClassOf,
  getProgress,
  runSession,
} from '../support/history.ts';

const server = await startTestServer();

function deleteAccount(user: TestUser, password = user.password) {
  return user.post('/me/delete', { password });
}

/** The names of the tables in which any row mentions `text`. */
async function findTablesContaining(text: string) {
  const { pool } = server.context;
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(
      `select from ${tablename} item where strpos(item::text, $1) > 0`,
      [text],
    );
    if (rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

describe('POST /me/delete', () => {
  it('requires the password', async () => {
    const teacher = await registerTeacher(server);

    const response = await deleteAccount(teacher, 'wrong');

    expect(response.body.code).toBe('wrongPassword');
    expect((await teacher.get('/me')).status).toBe(200);
  });

  it.each(['student', 'teacher'])(
    "leaves no row with the %s's id or email",
    async role => {
      const user = (await createFixture(server))[role];
      expect(await findTablesContaining(user.email)).toEqual(['users']);

      await deleteAccount(user).expect(204);

      expect(await findTablesContaining(user.id)).toEqual([]);
      expect(await findTablesContaining(user.email)).toEqual([]);
    },
  );

  it("disconnects the user's sockets", async () => {
    const teacher = await registerTeacher(server);
    const disconnection = waitForEvent(
      await connectSocket(teacher),
      'disconnect',
    );

    await deleteAccount(teacher);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('frees the email', async () => {
    const teacher = await registerTeacher(server);
    const { email, password, displayName } = teacher;

    await deleteAccount(teacher);

    const response = await createClient(server).post('/auth/register', {
      email,
      password,
      displayName,
      role: 'teacher',
    });
    expect(response.status).toBe(201);
  });
});

describe('deleting a student', () => {
  it("updates the teacher's roster live", async () => {
    const { teacher, student } = await createClassWithStudent(server);
    const event = waitForEvent(
      await connectSocket(teacher),
      'enrollmentChanged',
    );

    await deleteAccount(student);

    expect(await event).toMatchObject({
      studentId: student.id,
      isEnrolled: false,
    });
  });
});

describe('deleting a teacher', () => {
  it("keeps the students' history", async () => {
    const { teacher, student, session, questionRun } =
      await createOpenQuestionRun(server);
    await submitResponse(student, questionRun, '25');
    await endSession(teacher, session);
    const progress = await student.get('/me/progress');

    await deleteAccount(teacher).expect(204);

    expect(progress.body.sessions).toMatchObject([{ scorePct: 100 }]);
    expect((await student.get('/me/progress')).body.sessions).toEqual(
      progress.body.sessions,
    );
  });

  it("deletes a target that is in no student's history", async () => {
    const teacher = await registerTeacher(server);
    const target = await createTarget(teacher);
    await createAssessment(teacher, {
      questions: [{ standardIds: [target.id] }],
    });

    await deleteAccount(teacher).expect(204);

    expect(await findTablesContaining(target.id)).toEqual([]);
  });

  it("keeps a target that is in a student's results", async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[CORRECT]]);

    await deleteAccount(fixture.teacher).expect(204);

    expect((await getProgress(fixture.student)).standards).toMatchObject([
      { code: 'LT-1' },
    ]);
  });

  it("keeps a target that only a student's goal uses", async () => {
    const fixture = await createClassOf(server);
    const { teacher, student, target } = fixture;
    const session = await runSession(fixture, [[CORRECT]]);
    await student.post('/goals', {
      standardId: target.id,
      targetPct: 80,
      dueDate: '2027-06-01',
    });
    await teacher.delete(`/sessions/${session.id}`).expect(204);

    await deleteAccount(teacher).expect(204);

    expect((await student.get('/goals')).body.items).toMatchObject([
      { code: 'LT-1' },
    ]);
  });

  it('archives the classes', async () => {
    const { teacher, student } = await createClassWithStudent(server);

    await deleteAccount(teacher);

    expect((await student.get('/classes')).body.items).toMatchObject([
      { archived: true, teacherName: null },
    ]);
  });

  it('ends a live session', async () => {
    const { teacher, student, session } = await createOpenQuestionRun(server);

    await deleteAccount(teacher);

    expect((await getStudentSnapshot(student, session)).session.state).toBe(
      'ended',
    );
  });

  it("keeps a colleague's copy of a shared assessment", async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    const target = await createTarget(admin);
    const assessment = await createAssessment(admin, {
      shareScope: 'school',
      shareOrgId: org.id,
      questions: [{ standardIds: [target.id] }],
    });
    const { body: copy } = await member
      .post(`/assessments/${assessment.id}/copy`)
      .expect(201);

    await deleteAccount(admin).expect(204);

    expect((await member.get(`/assessments/${copy.id}`)).body).toEqual(copy);
  });

  it("passes an org's administration to the remaining member", async () => {
    const { admin, member, org } = await createOrgWithMember(server);

    await deleteAccount(admin);

    expect((await member.post(`/orgs/${org.id}/invite-code`)).status).toBe(200);
  });

  it('deletes an org that has no other member', async () => {
    const { teacher, org } = await createFixture(server);

    await deleteAccount(teacher);

    expect(await findTablesContaining(org.id)).toEqual([]);
  });
});
