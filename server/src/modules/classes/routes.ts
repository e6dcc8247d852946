import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  archiveClass,
  createClass,
  replaceJoinCode,
  updateClass,
} from './classes.ts';
import { joinClass } from './joinClass.ts';
import {
  getTeacherClass,
  listStudentClasses,
  listTeacherClasses,
} from './queries.ts';
import { listRoster, removeStudent, setRosterName } from './roster.ts';
import {
  classListSchema,
  classRequestSchema,
  classSchema,
  enrollmentParamsSchema,
  joinClassRequestSchema,
  rosterNameRequestSchema,
  rosterSchema,
  rosterStudentSchema,
  studentClassSchema,
} from './schemas.ts';

export const classRoutes = [
  defineRoute({
    method: 'post',
    path: '/classes',
    summary: 'Create a class',
    access: 'teacher',
    body: classRequestSchema,
    status: 201,
    response: classSchema,
    handle: ({ context, user, body }) => createClass(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/classes',
    summary: 'List the classes that the user teaches or is enrolled in',
    access: 'user',
    response: classListSchema,
    handle: async ({ context, user }) => ({
      items:
        user.role === 'teacher'
          ? await listTeacherClasses(context.db, user.id)
          : await listStudentClasses(context.db, user.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/join',
    summary: 'Join a class by its code',
    access: 'student',
    body: joinClassRequestSchema,
    status: 201,
    response: studentClassSchema,
    handle: ({ context, user, body }) =>
      joinClass(context, user.id, body.joinCode),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id',
    summary: 'Get a class',
    access: 'teacher',
    params: idParamsSchema,
    response: classSchema,
    handle: ({ context, user, params }) =>
      getTeacherClass(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/:id',
    summary: 'Set the name, period and subject of a class',
    access: 'teacher',
    params: idParamsSchema,
    body: classRequestSchema,
    response: classSchema,
    handle: ({ context, user, params, body }) =>
      updateClass(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/join-code',
    summary: 'Replace the join code',
    access: 'teacher',
    params: idParamsSchema,
    response: classSchema,
    handle: ({ context, user, params }) =>
      replaceJoinCode(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/archive',
    summary: 'Archive a class that has no live session',
    access: 'teacher',
    params: idParamsSchema,
    response: classSchema,
    handle: ({ context, user, params }) =>
      archiveClass(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/classes/:id/restore',
    summary: 'Restore an archived class',
    access: 'teacher',
    params: idParamsSchema,
    response: classSchema,
    handle: ({ context, user, params }) =>
      updateClass(context, user.id, params.id, { archived: false }),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/students',
    summary: 'List the enrolled students by name',
    access: 'teacher',
    params: idParamsSchema,
    response: rosterSchema,
    handle: async ({ context, user, params }) => ({
      items: await listRoster(context.db, user.id, params.id),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/classes/:id/students/:studentId/roster-name',
    summary: 'Set the name of a student in this class, or clear it with null',
    access: 'teacher',
    params: enrollmentParamsSchema,
    body: rosterNameRequestSchema,
    response: rosterStudentSchema,
    handle: ({ context, user, params: { id: classId, studentId }, body }) =>
      setRosterName(context, user.id, { classId, studentId }, body.rosterName),
  }),
  defineRoute({
    method: 'delete',
    path: '/classes/:id/students/:studentId',
    summary: 'Remove a student, who keeps their own history',
    access: 'teacher',
    params: enrollmentParamsSchema,
    handle: ({ context, user, params: { id: classId, studentId } }) =>
      removeStudent(context, user.id, { classId, studentId }),
  }),
];
