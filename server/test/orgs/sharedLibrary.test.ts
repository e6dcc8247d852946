import { describe, expect, it } from 'vitest';
import {
  createAssessment,
  createTarget,
  findStandard,
} from '../support/assessments.ts';
import { createOrg, createOrgWithMember } from '../support/orgs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const { admin: owner, member, org } = await createOrgWithMember(server);
const schoolSharing = { shareScope: 'school', shareOrgId: org.id };
await createAssessment(owner, { ...schoolSharing, title: 'Unit rates' });
await createAssessment(owner, {
  shareScope: 'public',
  title: '100% effort',
  format: 'exam',
  kind: 'summative',
});

async function listTitles(query) {
  const { body } = await member.get('/shared-assessments').query(query);
  return body.items.map(item => item.title);
}

describe('GET /shared-assessments', () => {
  it('describes each assessment without its questions', async () => {
    const { body } = await member.get(
      '/shared-assessments?query=unit+rates&format=exitTicket',
    );

    expect(body.items).toMatchObject([
      {
        title: 'Unit rates',
        ownerName: owner.displayName,
        format: 'exitTicket',
        questionCount: 1,
        standards: [{ code: '6.RP.A.2' }],
      },
    ]);
    expect(body.items[0]).not.toHaveProperty('questions');
  });

  it.each([
    [{}, ['100% effort', 'Unit rates']],
    [{ query: '6rp2' }, ['100% effort', 'Unit rates']],
    [{ query: 'EFFORT' }, ['100% effort']],
    [{ format: 'exam' }, ['100% effort']],
    [{ kind: 'formative' }, ['Unit rates']],
    [{ shareScope: 'public' }, ['100% effort']],
    [{ shareScope: 'private' }, []],
    [{ shareOrgId: org.id }, ['Unit rates']],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('lists nothing for the id of an org that the teacher is not in', async () => {
    const { id: shareOrgId } = await createOrg(owner);
    await createAssessment(owner, { shareScope: 'school', shareOrgId });

    expect(await listTitles({ shareOrgId })).toEqual([]);
  });

  it('searches the tags of the latest save', async () => {
    const {
      admin,
      org: { id: shareOrgId },
    } = await createOrgWithMember(server);
    const assessment = await createAssessment(admin, {
      shareScope: 'school',
      shareOrgId,
    });
    const standardIds = [(await findStandard(admin, '8.G.B.7')).id];
    const questions = [{ ...assessment.questions[0], standardIds }];
    const search = async (query: string) =>
      (await admin.get('/shared-assessments').query({ shareOrgId, query })).body
        .items;

    await admin.put(`/assessments/${assessment.id}`, {
      ...assessment,
      questions,
    });

    expect(await search('8g7')).toHaveLength(1);
    expect(await search('6rp2')).toHaveLength(0);
  });

  it("searches a colleague's custom targets", async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    const target = await createTarget(admin, { description: 'Titration' });
    await createAssessment(admin, {
      shareScope: 'school',
      shareOrgId: org.id,
      questions: [{ standardIds: [target.id] }],
    });

    const response = await member.get('/shared-assessments?query=titration');

    expect(response.body.items).toHaveLength(1);
  });

  it('lists each assessment once across pages', async () => {
    const fixture = await createOrgWithMember(server);
    const shareOrgId = fixture.org.id;
    const assessments = await Promise.all(
      Array.from({ length: 31 }, () =>
        createAssessment(fixture.admin, { shareScope: 'school', shareOrgId }),
      ),
    );
    const getPage = async (cursor?: string) =>
      (
        await fixture.member
          .get('/shared-assessments')
          .query({ shareOrgId, cursor })
      ).body;

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(ids.sort()).toEqual(assessments.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});
