import { beforeAll, describe, expect, it } from 'vitest';
import { createAssessment, findStandard } from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const teacher = await registerTeacher(server);

async function listTitles(filters: object, user = teacher) {
  const { body } = await user.get('/assessments').query(filters).expect(200);
  return body.items.map(assessment => assessment.title);
}

beforeAll(async () => {
  const theme = await findStandard(teacher, 'RL.5.2');
  for (const overrides of [
    { title: 'Monday check', questions: [{}, { standardIds: [theme.id] }, {}] },
    { title: 'Reflexión', format: 'poll', questions: [] },
    {
      title: '50% off',
      format: 'exam',
      kind: 'summative',
      shareScope: 'public',
      questions: [],
    },
  ]) {
    await createAssessment(teacher, overrides);
  }
});

describe('GET /assessments', () => {
  it('lists the last updated first', async () => {
    expect(await listTitles({})).toEqual([
      '50% off',
      'Reflexión',
      'Monday check',
    ]);
  });

  it("lists no other teacher's assessment", async () => {
    expect(await listTitles({}, await registerTeacher(server))).toEqual([]);
  });

  it('summarizes the question count and the distinct tags', async () => {
    const { body } = await teacher.get('/assessments');

    expect(body.items.at(-1)).toMatchObject({
      questionCount: 3,
      standards: [{ code: '6.RP.A.2' }, { code: 'RL.5.2' }],
    });
  });

  it.each([
    [{ format: 'poll' }, 'Reflexión'],
    [{ kind: 'summative' }, '50% off'],
    [{ query: 'check mon' }, 'Monday check'],
    [{ query: 'REFLEXION' }, 'Reflexión'],
    [{ query: '%' }, '50% off'],
    [{ query: '6rp2' }, 'Monday check'],
    [{ query: 'unit rates' }, 'Monday check'],
  ])('filters by %o', async (filters, expectedTitle) => {
    expect(await listTitles(filters)).toEqual([expectedTitle]);
  });

  it('continues from nextCursor without gaps or repeats', async () => {
    const user = await registerTeacher(server);
    const created = await Promise.all(
      Array.from({ length: 35 }, () =>
        createAssessment(user, { questions: [] }),
      ),
    );

    const first = await user.get('/assessments');
    const second = await user
      .get('/assessments')
      .query({ cursor: first.body.nextCursor });

    const listed = [...first.body.items, ...second.body.items];
    expect(listed.map(({ id }) => id).sort()).toEqual(
      created.map(({ id }) => id).sort(),
    );
  });

  it('refuses a malformed cursor', async () => {
    const { body } = await teacher.get('/assessments').query({ cursor: 'abc' });

    expect(body.fields).toEqual({ cursor: { code: 'invalid' } });
  });
});
