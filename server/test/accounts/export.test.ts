import { describe, expect, it } from 'vitest';
import { removeStudent } from '../support/classes.ts';
import { createFixture } from '../support/fullFixture.ts';
import {
  closeQuestionRun,
  createOpenQuestionRun,
  submitResponse,
} from '../support/sessions.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { teacher, student, flag, target } = await createFixture(server);

describe('GET /me/export', () => {
  it("holds a teacher's classes, orgs, targets, assessments and flags", async () => {
    const { body } = await teacher.get('/me/export');

    expect(body.teacherData).toMatchObject({
      classes: [{ name: 'Period 3 Math' }],
      orgs: [{ name: 'Lincoln' }],
      customTargets: [{ code: target.code }],
      assessments: [
        {
          questions: [
            { correctAnswer: 'unit rate', standardCodes: ['6.RP.A.2'] },
            { correctAnswer: '25' },
          ],
        },
      ],
      flags: [{ studentName: student.displayName, note: flag.note }],
    });
  });

  it("holds a student's classes, own responses, goals and permissions", async () => {
    const { body } = await student.get('/me/export');

    expect(body.studentData).toMatchObject({
      classes: [{ name: 'Period 3 Math' }],
      responses: [{ answer: 'ratio' }],
      goals: [{ standardCode: '6.RP.A.2', targetPct: 80 }],
      resetPermissions: [{ teacherName: teacher.displayName, isAllowed: true }],
    });
  });

  it('holds no flag for a student', async () => {
    expect((await student.get('/me/export')).text).not.toContain(flag.note);
  });

  it('holds no password hash', async () => {
    expect((await student.get('/me/export')).text).not.toContain('argon2');
  });

  it("holds none of a removed student's flags for the teacher", async () => {
    const fixture = await createFixture(server);
    await removeStudent(fixture.teacher, fixture.schoolClass, fixture.student);

    const { body } = await fixture.teacher.get('/me/export');

    expect(body.teacherData.flags).toEqual([]);
  });

  it.each([
    { isClosed: false, showFeedback: true, isCorrect: null },
    { isClosed: true, showFeedback: false, isCorrect: null },
    { isClosed: true, showFeedback: true, isCorrect: true },
  ])(
    'gives isCorrect $isCorrect with isClosed $isClosed and showFeedback $showFeedback',
    async ({ isClosed, showFeedback, isCorrect }) => {
      const fixture = await createOpenQuestionRun(server, { showFeedback });
      await submitResponse(fixture.student, fixture.questionRun, '25');
      if (isClosed) {
        await closeQuestionRun(fixture.teacher, fixture.questionRun);
      }

      const { body } = await fixture.student.get('/me/export');

      expect(body.studentData.responses).toMatchObject([{ isCorrect }]);
    },
  );
});
