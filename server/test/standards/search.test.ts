import { describe, expect, it } from 'vitest';
import {
  createAssessment,
  createTarget,
  findStandard,
} from '../support/assessments.ts';
import { registerTeacher } from '../support/clients.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const teacher = await registerTeacher(server);

async function searchCodes(filters: object, user = teacher) {
  const { body } = await user.get('/standards').query(filters).expect(200);
  return body.items.map(standard => standard.code);
}

describe('search by code', () => {
  it.each([
    ['6.RP.A.2', '6.RP.A.2'],
    ['6rp2', '6.RP.A.2'],
    ['6.rp.2', '6.RP.A.2'],
    [' 6 RP A 2 ', '6.RP.A.2'],
    ['CCSS.MATH.CONTENT.6.RP.A.2', '6.RP.A.2'],
    ['6.RP.A.3.a', '6.RP.A.3a'],
    ['6rp3', '6.RP.A.3'],
    ['kcc1', 'K.CC.A.1'],
    ['A-SSE.1', 'HSA-SSE.A.1'],
    ['CCSS.Math.Content.HSA.SSE.A.1', 'HSA-SSE.A.1'],
    ['CCSS.MATH.PRACTICE.MP1', 'MP1'],
    ['rl52', 'RL.5.2'],
    ['5.RL.2', 'RL.5.2'],
    ['rl.1.1', 'RL.1.1'],
    ['RL.1.10', 'RL.1.10'],
    ['RL.10.1', 'RL.9-10.1'],
    ['CCSS.ELA-LITERACY.RL.11-12.1', 'RL.11-12.1'],
    ['CCSS.ELA-Literacy.CCRA.R.1', 'CCRA.R.1'],
    ['ms ls1 2', 'MS-LS1-2'],
    ['msls12', 'MS-LS1-2'],
    ['NGSS MS–LS1–2', 'MS-LS1-2'],
    ['3-5-ets1-1', '3-5-ETS1-1'],
  ])('ranks %s as %s first', async (query, expectedCode) => {
    const [firstCode] = await searchCodes({ query });

    expect(firstCode).toBe(expectedCode);
  });

  it('lists a domain in order from the start of its codes', async () => {
    const codes = await searchCodes({ query: '6rp' });

    expect(codes.slice(0, 4)).toEqual([
      '6.RP.A.1',
      '6.RP.A.2',
      '6.RP.A.3',
      '6.RP.A.3a',
    ]);
  });
});

describe('search by words', () => {
  it.each(['unit rates', 'RATE unit', 'unit ra', '6th grade unit rates'])(
    'finds 6.RP.A.2 by "%s"',
    async query => {
      expect(await searchCodes({ query })).toContain('6.RP.A.2');
    },
  );

  it('matches only at the start of a word', async () => {
    await createTarget(teacher, {
      code: 'OPS',
      description: 'Order of operations',
    });

    expect(await searchCodes({ query: 'ratio', framework: 'custom' })).toEqual(
      [],
    );
  });

  it('ranks a whole word above the start of a longer one', async () => {
    const [firstCode] = await searchCodes({ query: 'ratio' });

    expect(firstCode).toBe('6.RP.A.1');
  });

  it('ignores accents', async () => {
    await createTarget(teacher, { code: 'ES-1', description: 'Comprensión' });

    expect(await searchCodes({ query: 'comprension' })).toEqual(['ES-1']);
  });

  it.each(['%', '_', '\\', '.*', '[', '***='])(
    'treats %s as text',
    async query => {
      expect(await searchCodes({ query })).toEqual([]);
    },
  );
});

describe('filters', () => {
  it('includes the bands that contain the grade', async () => {
    expect(await searchCodes({ subject: 'science', grade: '7' })).toContain(
      'MS-LS1-2',
    );
  });

  it('excludes other grades', async () => {
    expect(await searchCodes({ query: 'MS-LS1-2', grade: '5' })).toEqual([]);
  });

  it('excludes other subjects', async () => {
    expect(await searchCodes({ query: '6.RP.A.2', subject: 'ela' })).toEqual(
      [],
    );
  });

  it('pages through a subject without gaps or repeats', async () => {
    const codes: string[] = [];
    let cursor;
    do {
      const { body } = await teacher
        .get('/standards')
        .query({ subject: 'science', cursor });
      codes.push(...body.items.map(standard => standard.code));
      cursor = body.nextCursor;
    } while (cursor);

    expect([codes.length, new Set(codes).size]).toEqual([208, 208]);
  });
});

describe('recently used standards', () => {
  async function registerTeacherWhoTagged(...codes: string[]) {
    const user = await registerTeacher(server);
    for (const code of codes) {
      const { id } = await findStandard(user, code);
      await createAssessment(user, { questions: [{ standardIds: [id] }] });
      server.clock.advance(1000);
    }
    return user;
  }

  it('come first, the latest first', async () => {
    const user = await registerTeacherWhoTagged('RL.5.2', 'MS-LS1-2');

    const codes = await searchCodes({}, user);

    expect(codes.slice(0, 3)).toEqual(['MS-LS1-2', 'RL.5.2', 'K.CC.A.1']);
  });

  it('come after an exact code match', async () => {
    const user = await registerTeacherWhoTagged('RL.1.10');

    expect(await searchCodes({ query: 'RL.1.1' }, user)).toEqual([
      'RL.1.1',
      'RL.1.10',
    ]);
  });
});
