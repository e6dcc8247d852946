import { z } from 'zod';
import { cursorSchema } from '../../http/cursor.ts';
import { csvFileSchema, defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { enrollmentParamsSchema } from '../classes/schemas.ts';
import { getClassAnalytics, listClassSessions } from './classAnalytics.ts';
import {
  exportGradebook,
  exportMastery,
  exportSession,
} from './csv/exports.ts';
import {
  classCsvQuerySchema,
  csvQuerySchema,
  progressQuerySchema,
  sessionFilterSchema,
  standardParamsSchema,
} from './inputSchemas.ts';
import {
  classAnalyticsSchema,
  classSessionPageSchema,
  progressSchema,
  sessionResultsSchema,
  standardAnalyticsSchema,
  studentProfileSchema,
} from './schemas.ts';
import { getSessionResults } from './sessionResults.ts';
import { getStandardAnalytics } from './standardAnalytics.ts';
import { getProgress, getStudentProfile } from './studentAnalytics.ts';

export const analyticsRoutes = [
  defineRoute({
    method: 'get',
    path: '/sessions/:id/results',
    summary: "Get a session's results by question, student and standard",
    access: 'teacher',
    params: idParamsSchema,
    response: sessionResultsSchema,
    handle: ({ context, user, params }) =>
      getSessionResults(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/sessions',
    summary: "List a class's ended sessions, newest first",
    access: 'teacher',
    params: idParamsSchema,
    query: z.object({ cursor: cursorSchema.optional() }),
    response: classSessionPageSchema,
    handle: ({ context, user, params, query }) =>
      listClassSessions(context, user.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/analytics',
    summary: "Get a class's mastery and session averages",
    access: 'teacher',
    params: idParamsSchema,
    query: sessionFilterSchema,
    response: classAnalyticsSchema,
    handle: ({ context, user, params, query }) =>
      getClassAnalytics(context, user.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/standards/:standardId/analytics',
    summary: "Get a class's results on one standard",
    access: 'teacher',
    params: standardParamsSchema,
    query: sessionFilterSchema,
    response: standardAnalyticsSchema,
    handle: ({ context, user, params: { id, standardId }, query }) =>
      getStandardAnalytics(
        context,
        user.id,
        { classId: id, standardId },
        query,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/students/:studentId/analytics',
    summary: "Get an enrolled student's history in a class",
    access: 'teacher',
    params: enrollmentParamsSchema,
    query: sessionFilterSchema,
    response: studentProfileSchema,
    handle: ({ context, user, params: { id, studentId }, query }) =>
      getStudentProfile(context, user.id, { classId: id, studentId }, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/progress',
    summary: "Get the student's own scores and mastery across classes",
    access: 'student',
    query: progressQuerySchema,
    response: progressSchema,
    handle: ({ context, user, query }) => getProgress(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/:id/results.csv',
    summary: "Export a session's scores and answers",
    access: 'teacher',
    params: idParamsSchema,
    query: csvQuerySchema,
    response: csvFileSchema,
    handle: ({ context, user, params, query }) =>
      exportSession(context, user.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/gradebook.csv',
    summary: "Export each student's score in each session",
    access: 'teacher',
    params: idParamsSchema,
    query: classCsvQuerySchema,
    response: csvFileSchema,
    handle: ({ context, user, params, query }) =>
      exportGradebook(context, user.id, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/classes/:id/mastery.csv',
    summary: "Export each student's mastery of each standard",
    access: 'teacher',
    params: idParamsSchema,
    query: classCsvQuerySchema,
    response: csvFileSchema,
    handle: ({ context, user, params, query }) =>
      exportMastery(context, user.id, params.id, query),
  }),
];
