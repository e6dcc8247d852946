import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { sessionInputSchema, sessionUpdateSchema } from './inputSchemas.ts';
import { listLiveSessions } from './liveSessionService.ts';
import { liveSessionListSchema, sessionSchema } from './schemas.ts';
import {
  createSession,
  deleteSession,
  endSession,
  setShowFeedback,
  startSession,
} from './sessionService.ts';
import {
  studentSnapshotSchema,
  teacherSnapshotSchema,
} from './snapshotSchemas.ts';
import { getStudentSnapshot } from './studentSnapshot.ts';
import { getTeacherSnapshot } from './teacherSnapshot.ts';

export const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions/live',
    summary: "List the live sessions of the user's classes",
    access: 'user',
    response: liveSessionListSchema,
    handle: async ({ context, user }) => ({
      items: await listLiveSessions(context, user),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions',
    summary: 'Create a draft session',
    access: 'teacher',
    body: sessionInputSchema,
    status: 201,
    response: sessionSchema,
    handle: ({ context, user, body }) => createSession(context, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/:id/start',
    summary: "Copy the assessment's questions and make the session live",
    access: 'teacher',
    params: idParamsSchema,
    response: sessionSchema,
    handle: ({ context, user, params }) =>
      startSession(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/:id/end',
    summary: 'Close the open questions and end the session',
    access: 'teacher',
    params: idParamsSchema,
    response: sessionSchema,
    handle: ({ context, user, params }) =>
      endSession(context, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/sessions/:id',
    summary: 'Turn feedback on or off, during or after the session',
    access: 'teacher',
    params: idParamsSchema,
    body: sessionUpdateSchema,
    response: sessionSchema,
    handle: ({ context, user, params, body }) =>
      setShowFeedback(context, user.id, params.id, body.showFeedback),
  }),
  defineRoute({
    method: 'delete',
    path: '/sessions/:id',
    summary: 'Delete a session that is not live, with its responses',
    access: 'teacher',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteSession(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/:id/teacher-snapshot',
    summary: "Get the session with every student's tiles",
    access: 'teacher',
    params: idParamsSchema,
    response: teacherSnapshotSchema,
    handle: ({ context, user, params }) =>
      getTeacherSnapshot(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/:id/student-snapshot',
    summary: 'Get what the student may see of a live or ended session',
    access: 'student',
    params: idParamsSchema,
    response: studentSnapshotSchema,
    handle: ({ context, user, params }) =>
      getStudentSnapshot(context, user.id, params.id),
  }),
];
