import { describe, expect, it } from 'vitest';
import { orgMembers } from '../../src/db/schema/index.ts';
import { limits, rateLimits } from '../../src/limits.ts';
import { registerStudent, registerTeacher } from '../support/clients.ts';
import {
  createOrg,
  createOrgWithMember,
  joinOrg,
  removeMember,
} from '../support/orgs.ts';
import { startTestServer } from '../support/testServer.ts';
import { insertUsers } from '../support/users.ts';

const server = await startTestServer();

async function insertMembers(orgId: string, memberCount: number) {
  const ids = await insertUsers(server.db, 'teacher', memberCount);
  await server.db
    .insert(orgMembers)
    .values(ids.map(userId => ({ orgId, userId, joinedAt: new Date() })));
}

describe('POST /orgs', () => {
  it('makes the creator its admin and only member', async () => {
    const org = await createOrg(await registerTeacher(server), 'district');

    expect(org).toMatchObject({
      type: 'district',
      inviteCode: expect.stringMatching(/^[2-9A-Z]{8}$/),
      memberCount: 1,
      isAdmin: true,
    });
  });

  it('rejects a name over the limit', async () => {
    const teacher = await registerTeacher(server);
    const name = 'x'.repeat(limits.orgNameMaxLength + 1);

    const { body } = await teacher.post('/orgs', { name, type: 'school' });

    expect(body.fields).toEqual({ name: { code: 'tooLong', limit: 60 } });
  });
});

describe('POST /orgs/join', () => {
  it('adds a member who is not the admin', async () => {
    const { member, org } = await createOrgWithMember(server);

    const { body } = await member.get('/orgs');

    expect(body.items).toEqual([{ ...org, memberCount: 2, isAdmin: false }]);
  });

  it('ignores letter case, spaces and hyphens', async () => {
    const org = await createOrg(await registerTeacher(server));
    const inviteCode = ` ${[...org.inviteCode.toLowerCase()].join('-')} `;

    const response = await joinOrg(await registerTeacher(server), {
      inviteCode,
    });

    expect(response.body.id).toBe(org.id);
  });

  it('rejects an existing member', async () => {
    const { member, org } = await createOrgWithMember(server);

    expect((await joinOrg(member, org)).body.code).toBe('alreadyJoined');
  });

  it('rejects a student', async () => {
    const org = await createOrg(await registerTeacher(server));

    const response = await joinOrg(await registerStudent(server), org);

    expect(response.status).toBe(403);
  });

  it('rejects a valid code after too many unknown codes', async () => {
    const org = await createOrg(await registerTeacher(server));
    const teacher = await registerTeacher(server);
    for (let count = 0; count < rateLimits.failedJoinCodes.maxCount; count++) {
      await joinOrg(teacher, { inviteCode: 'AAAAAAAA' }).expect(404);
    }

    expect((await joinOrg(teacher, org)).status).toBe(429);
  });
});

describe('GET /orgs/:id/members', () => {
  it('lists names in order of joining, without email addresses', async () => {
    const { admin, member, org } = await createOrgWithMember(server);

    const { body } = await member.get(`/orgs/${org.id}/members`);

    expect(body.items).toEqual(
      [admin, member].map(user => ({
        userId: user.id,
        displayName: user.displayName,
        isAdmin: user === admin,
        joinedAt: expect.any(String),
      })),
    );
  });

  it('continues after the cursor', async () => {
    const admin = await registerTeacher(server);
    const org = await createOrg(admin);
    await insertMembers(org.id, 101);
    const path = `/orgs/${org.id}/members`;

    const firstPage = (await admin.get(path)).body;
    const { body } = await admin.get(`${path}?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toHaveLength(100);
    expect(body).toMatchObject({ items: { length: 2 }, nextCursor: null });
  });
});

describe('administration', () => {
  it('renames the org', async () => {
    const { admin, org } = await createOrgWithMember(server);

    const { body } = await admin.patch(`/orgs/${org.id}`, { name: 'Adams' });

    expect(body.name).toBe('Adams');
  });

  it('replaces the invite code', async () => {
    const { admin, org } = await createOrgWithMember(server);
    const teacher = await registerTeacher(server);

    const { body } = await admin.post(`/orgs/${org.id}/invite-code`);

    expect((await joinOrg(teacher, org)).status).toBe(404);
    expect((await joinOrg(teacher, body)).status).toBe(201);
  });

  it('removes a member', async () => {
    const { admin, member, org } = await createOrgWithMember(server);

    await removeMember(admin, org, member).expect(204);

    expect((await member.get('/me')).body.orgIds).toEqual([]);
  });

  it.each([
    ['patch', ''],
    ['post', '/invite-code'],
    ['delete', '/members/:adminId'],
  ])('refuses %s %j from an ordinary member', async (method, suffix) => {
    const { admin, member, org } = await createOrgWithMember(server);
    const path = `/orgs/${org.id}${suffix.replace(':adminId', admin.id)}`;

    const response = await member[method](path, { name: 'Adams' });

    expect(response.body.code).toBe('notOrgAdmin');
  });

  it.each([
    ['get', ''],
    ['get', '/members'],
    ['patch', ''],
    ['post', '/invite-code'],
    ['delete', '/members/:adminId'],
  ])('hides the org from %s %j by a non-member', async (method, suffix) => {
    const { admin, org } = await createOrgWithMember(server);
    const nonMember = await registerTeacher(server);
    const path = `/orgs/${org.id}${suffix.replace(':adminId', admin.id)}`;

    const response = await nonMember[method](path, { name: 'Adams' });

    expect(response.status).toBe(404);
  });
});

describe('leaving', () => {
  it('passes the admin role to the longest-standing member', async () => {
    const { admin, member, org } = await createOrgWithMember(server);
    await joinOrg(await registerTeacher(server), org);

    await removeMember(admin, org, admin).expect(204);

    expect((await member.get(`/orgs/${org.id}`)).body.isAdmin).toBe(true);
  });

  it('does not return the admin role to a creator who rejoins', async () => {
    const { admin, org } = await createOrgWithMember(server);
    await removeMember(admin, org, admin);

    expect((await joinOrg(admin, org)).body.isAdmin).toBe(false);
  });

  it('deletes the org when its last members leave concurrently', async () => {
    const { admin, member, org } = await createOrgWithMember(server);

    await Promise.all(
      [admin, member].map(user => removeMember(user, org, user).expect(204)),
    );

    expect((await joinOrg(admin, org)).body.code).toBe('unknownInviteCode');
  });
});
