import { createClient, generateCredentials, type TestUser } from './clients.ts';

export async function saveResetCode(user: TestUser): Promise<string> {
  const { body } = await user
    .post('/me/reset-code', { password: user.password })
    .expect(201);
  return body.resetCode;
}

export function setResetPermission(student: TestUser, teacher, isAllowed) {
  return student.put(`/me/reset-permissions/${teacher.id}`, { isAllowed });
}

export function issueResetCode(teacher: TestUser, schoolClass, student) {
  return teacher.post(
    `/classes/${schoolClass.id}/students/${student.id}/reset-code`,
  );
}

export function resetPassword(
  user,
  resetCode: string,
  newPassword = generateCredentials().password,
) {
  return createClient(user).post('/auth/reset-password', {
    email: user.email,
    resetCode,
    newPassword,
  });
}
