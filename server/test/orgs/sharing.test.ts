import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAssessment, postAssessment } from '../support/assessments.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import {
  createOrg,
  createOrgWithMember,
  joinOrg,
  removeMember,
} from '../support/orgs.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const FULL_ACCESS = { isListed: true, readStatus: 200, copyStatus: 201 };
const NO_ACCESS = { isListed: false, readStatus: 404, copyStatus: 404 };

async function getAccess(teacher, { id }) {
  const { body } = await teacher.get('/shared-assessments').expect(200);
  return {
    isListed: body.items.some(item => item.id === id),
    readStatus: (await teacher.get(`/assessments/${id}`)).status,
    copyStatus: (await teacher.post(`/assessments/${id}/copy`)).status,
  };
}

function shareWithOrg(owner, org) {
  return createAssessment(owner, { shareScope: org.type, shareOrgId: org.id });
}

describe.each(['school', 'district', 'network'])('%s scope', type => {
  it('grants access to a member', async () => {
    const { admin, member, org } = await createOrgWithMember(server, type);

    const assessment = await shareWithOrg(admin, org);

    expect(await getAccess(member, assessment)).toEqual(FULL_ACCESS);
  });

  it('denies access to a member of another org of that type', async () => {
    const { admin, org } = await createOrgWithMember(server, type);
    const { member: nonMember } = await createOrgWithMember(server, type);

    const assessment = await shareWithOrg(admin, org);

    expect(await getAccess(nonMember, assessment)).toEqual(NO_ACCESS);
  });

  it("denies access to the owner's colleague in another org", async () => {
    const { admin, member } = await createOrgWithMember(server, type);

    const assessment = await shareWithOrg(admin, await createOrg(admin, type));

    expect(await getAccess(member, assessment)).toEqual(NO_ACCESS);
  });
});

describe('private scope', () => {
  it('denies access to a colleague', async () => {
    const { admin, member } = await createOrgWithMember(server);

    const assessment = await createAssessment(admin);

    expect(await getAccess(member, assessment)).toEqual(NO_ACCESS);
  });

  it('grants access to the owner without listing it as shared', async () => {
    const owner = await registerTeacher(server);

    const assessment = await createAssessment(owner);

    expect(await getAccess(owner, assessment)).toEqual({
      ...FULL_ACCESS,
      isListed: false,
    });
  });
});

describe('public scope', () => {
  async function createPublicAssessment() {
    const owner = await registerTeacher(server);
    return createAssessment(owner, { shareScope: 'public' });
  }

  it('grants access to a teacher in no org', async () => {
    const assessment = await createPublicAssessment();

    const access = await getAccess(await registerTeacher(server), assessment);

    expect(access).toEqual(FULL_ACCESS);
  });

  it('denies access to a student', async () => {
    const { id } = await createPublicAssessment();
    const student = await registerStudent(server);

    const responses = await Promise.all([
      student.get('/shared-assessments'),
      student.get(`/assessments/${id}`),
      student.post(`/assessments/${id}/copy`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('lets no other teacher edit or delete', async () => {
    const assessment = await createPublicAssessment();
    const teacher = await registerTeacher(server);
    const path = `/assessments/${assessment.id}`;

    const responses = await Promise.all([
      teacher.put(path, assessment),
      teacher.delete(path),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });
});

describe('shareOrgId', () => {
  it.each([
    ['is missing', 'required', () => ({ shareScope: 'school' })],
    [
      'is an org of another type',
      'invalid',
      org => ({ shareScope: 'district', shareOrgId: org.id }),
    ],
    [
      'is unknown',
      'invalid',
      () => ({ shareScope: 'school', shareOrgId: randomUUID() }),
    ],
  ])('is refused when it %s', async (_description, code, getSharing) => {
    const owner = await registerTeacher(server);
    const org = await createOrg(owner);

    const { body } = await postAssessment(owner, getSharing(org));

    expect(body.fields).toEqual({ shareOrgId: { code } });
  });

  it('is refused when the owner is not a member', async () => {
    const org = await createOrg(await registerTeacher(server));

    const { body } = await postAssessment(await registerTeacher(server), {
      shareScope: 'school',
      shareOrgId: org.id,
    });

    expect(body.fields).toEqual({ shareOrgId: { code: 'invalid' } });
  });
});

describe('the end of a membership', () => {
  it("ends the member's access", async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    const assessment = await shareWithOrg(admin, org);

    await removeMember(admin, org, member);

    expect(await getAccess(member, assessment)).toEqual(NO_ACCESS);
  });

  it("makes the member's assessments private, also after a rejoin", async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    const assessment = await shareWithOrg(member, org);

    await removeMember(member, org, member);
    await joinOrg(member, org);

    expect(await getAccess(admin, assessment)).toEqual(NO_ACCESS);
  });

  it("keeps the member's assessments in other orgs shared", async () => {
    const { member, org } = await createOrgWithMember(server);
    const { id } = await shareWithOrg(
      member,
      await createOrg(member, 'network'),
    );

    await removeMember(member, org, member);

    const { body } = await member.get(`/assessments/${id}`);
    expect(body.shareScope).toBe('network');
  });

  it('leaves nothing shared when it races with a share', async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    const request = await createAssessment(member);
    const sharing = { id: undefined, shareScope: 'school', shareOrgId: org.id };

    for (let round = 0; round < 10; round++) {
      await Promise.all([
        member.post('/assessments', { ...request, ...sharing }),
        removeMember(admin, org, member).expect(204),
      ]);
      await joinOrg(member, org);
    }

    const { body } = await member.get(`/orgs/${org.id}`);
    expect(body.ownAssessmentCount).toBe(0);
  });
});
