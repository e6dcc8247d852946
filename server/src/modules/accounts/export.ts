import type { AppContext } from '../../context.ts';
import { listPasswordResets } from './passwordReset.ts';
import { exportStudentData } from './studentExport.ts';
import { exportTeacherData } from './teacherExport.ts';
import { getUser } from './users.ts';

export async function exportAccount({ db, clock }: AppContext, userId: string) {
  const user = await getUser(db, userId);
  const isTeacher = user.role === 'teacher';
  return {
    exportedAt: clock.now(),
    user,
    passwordResets: await listPasswordResets(db, userId),
    teacherData: isTeacher ? await exportTeacherData(db, userId) : null,
    studentData: isTeacher ? null : await exportStudentData(db, userId),
  };
}
