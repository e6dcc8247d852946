import { registerTeacher, type TestUser } from './clients.ts';

export async function createOrg(teacher: TestUser, type = 'school') {
  const { body } = await teacher
    .post('/orgs', { name: 'Lincoln', type })
    .expect(201);
  return body;
}

export function joinOrg(teacher: TestUser, { inviteCode }) {
  return teacher.post('/orgs/join', { inviteCode });
}

export function removeMember(caller: TestUser, org, member: TestUser) {
  return caller.delete(`/orgs/${org.id}/members/${member.id}`);
}

export async function createOrgWithMember(
  server: { url: string },
  type = 'school',
) {
  const admin = await registerTeacher(server, 'Ms. Rivera');
  const member = await registerTeacher(server, 'Mr. Okafor');
  const org = await createOrg(admin, type);
  await joinOrg(member, org).expect(201);
  return { admin, member, org };
}
