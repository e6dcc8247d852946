import { describe, expect, it } from 'vitest';
import { enrollStudent, joinClass, removeStudent } from '../support/classes.ts';
import {
  answerSession,
  CORRECT,
  createClassOf,
  getAnalytics,
  getProfile,
  getProgress,
  runSession,
  UNANSWERED,
  WRONG,
} from '../support/history.ts';
import { createDraft, endSession, startSession } from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it('lists students lowest first, and those without enough data last', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben', 'Cy']);
  await runSession(fixture, [
    [WRONG, WRONG, UNANSWERED],
    [CORRECT, CORRECT, CORRECT],
    [CORRECT, WRONG, WRONG],
  ]);

  const { students } = await getAnalytics(fixture);

  expect(students.map(item => item.displayName)).toEqual(['Cy', 'Ben', 'Ava']);
});

it('marks only the students with an open flag', async () => {
  const fixture = await createClassOf(server, ['Ava', 'Ben']);
  const { teacher, schoolClass, students } = fixture;
  const { body } = await teacher.post(
    `/classes/${schoolClass.id}/flags/batch`,
    { studentIds: students.map(({ id }) => id) },
  );
  const flag = body.items.find(item => item.studentName === 'Ben');
  await teacher.patch(`/flags/${flag.id}`, { resolved: true });

  const analytics = await getAnalytics(fixture);

  expect(analytics.students.map(item => item.isFlagged)).toEqual([true, false]);
});

it("uses only the teacher's own class", async () => {
  const fixture = await createClassOf(server);
  const otherFixture = await createClassOf(server, []);
  await joinClass(fixture.student, otherFixture.schoolClass);
  await runSession(fixture, [[CORRECT]]);

  const profile = await getProfile(otherFixture, fixture.student);

  expect(profile).toMatchObject({ standards: [], sessions: [] });
});

it("lists an absence in a student's profile", async () => {
  const fixture = await createClassOf(server);
  const { id } = await runSession(fixture, [[UNANSWERED]]);

  const { sessions } = await getProfile(fixture, fixture.student);

  expect(sessions).toMatchObject([{ id, hasResponses: false, scorePct: null }]);
});

it("omits from a student's profile the sessions from before they joined", async () => {
  const fixture = await createClassOf(server);
  await runSession(fixture, [[CORRECT]]);
  server.clock.advance(1000);
  const lateStudent = await enrollStudent(server, fixture.schoolClass);

  expect((await getProfile(fixture, lateStudent)).sessions).toEqual([]);
});

describe('a removed student', () => {
  async function runSessionThenRemove() {
    const fixture = await createClassOf(server, ['Ava', 'Ben']);
    await runSession(fixture, [[WRONG], [CORRECT]]);
    await removeStudent(fixture.teacher, fixture.schoolClass, fixture.student);
    return fixture;
  }

  it("drops out of the teacher's figures", async () => {
    const fixture = await runSessionThenRemove();

    expect(await getAnalytics(fixture)).toMatchObject({
      students: [{ displayName: 'Ben' }],
      sessions: [{ averagePct: 100, participantCount: 1 }],
      standards: [{ possiblePoints: 1 }],
    });
  });

  it('has no profile', async () => {
    const { teacher, schoolClass, student } = await runSessionThenRemove();

    const response = await teacher.get(
      `/classes/${schoolClass.id}/students/${student.id}/analytics`,
    );

    expect(response.status).toBe(404);
  });

  it('keeps their own history', async () => {
    const { student } = await runSessionThenRemove();

    expect((await getProgress(student)).sessions).toMatchObject([
      { scorePct: 0 },
    ]);
  });

  it("returns to the teacher's figures after rejoining", async () => {
    const fixture = await runSessionThenRemove();
    await joinClass(fixture.student, fixture.schoolClass);

    expect((await getAnalytics(fixture)).sessions[0].averagePct).toBe(50);
  });
});

describe('filters', () => {
  it('includes a session that started exactly at from', async () => {
    const fixture = await createClassOf(server);
    const { startedAt } = await runSession(fixture, [[CORRECT]]);

    const { sessions } = await getAnalytics(fixture, { from: startedAt });

    expect(sessions).toHaveLength(1);
  });

  it('excludes a session that started exactly at to', async () => {
    const fixture = await createClassOf(server);
    const { startedAt } = await runSession(fixture, [[CORRECT]]);

    const analytics = await getAnalytics(fixture, { to: startedAt });

    expect(analytics).toMatchObject({ sessions: [], standards: [] });
  });

  it('filters by kind', async () => {
    const fixture = await createClassOf(server);
    await runSession(fixture, [[WRONG]]);
    await runSession(fixture, [[CORRECT]], { kind: 'summative' });

    expect(await getAnalytics(fixture, { kind: 'summative' })).toMatchObject({
      sessions: [{ averagePct: 100 }],
      standards: [{ questionCount: 1 }],
    });
  });

  it.each([
    ['from=yesterday', 'from'],
    ['from=2027-02-30T00:00:00Z', 'from'],
    ['from=0000-01-01T00:00:00Z', 'from'],
    ['to=9999-12-31T23:00:00-10:00', 'to'],
    ['from=2027-02-01T00:00:00Z&to=2027-01-01T00:00:00Z', 'to'],
    ['kind=homework', 'kind'],
  ])('refuses %s and names %s', async (query, field) => {
    const { teacher, schoolClass } = await createClassOf(server, []);

    const response = await teacher
      .get(`/classes/${schoolClass.id}/analytics?${query}`)
      .expect(400);

    expect(Object.keys(response.body.fields)).toEqual([field]);
  });
});

describe('past sessions', () => {
  it('omits live and draft sessions', async () => {
    const fixture = await createClassOf(server);
    const { teacher, schoolClass } = fixture;
    const { id } = await runSession(fixture, [[CORRECT]]);
    await answerSession(fixture, [[CORRECT]]);
    await createDraft(teacher, schoolClass);

    const { body } = await teacher.get(`/classes/${schoolClass.id}/sessions`);

    expect(body.items).toMatchObject([{ id, averagePct: 100 }]);
  });

  it("names each session's assessment", async () => {
    const fixture = await createClassOf(server);
    const { teacher, schoolClass } = fixture;
    const { assessmentId } = await runSession(fixture, [[CORRECT]]);

    const { body } = await teacher.get(`/classes/${schoolClass.id}/sessions`);

    expect(body.items).toMatchObject([{ assessmentId }]);
  });

  it('pages through every session, newest first', async () => {
    const { teacher, schoolClass } = await createClassOf(server, []);
    const expectedIds: string[] = [];
    for (let count = 0; count < 32; count++) {
      const session = await startSession(teacher, schoolClass);
      expectedIds.unshift((await endSession(teacher, session)).id);
    }
    const path = `/classes/${schoolClass.id}/sessions`;

    const { body: first } = await teacher.get(path);
    const { body: second } = await teacher
      .get(path)
      .query({ cursor: first.nextCursor });

    const items = [...first.items, ...second.items];
    expect(items.map(item => item.id)).toEqual(expectedIds);
    expect(second.nextCursor).toBeNull();
  });

  it("removes a deleted session from the student's history", async () => {
    const fixture = await createClassOf(server);
    const { id } = await runSession(fixture, [[CORRECT]]);
    await fixture.teacher.delete(`/sessions/${id}`).expect(204);

    expect(await getProgress(fixture.student)).toMatchObject({
      sessions: [],
      standards: [],
    });
  });
});
