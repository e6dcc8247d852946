import { eq } from 'drizzle-orm';
import { assessments } from '../../db/schema/index.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { copyAssessment } from './copy.ts';
import { getAssessment } from './read.ts';
import {
  assessmentFiltersSchema,
  assessmentRequestSchema,
  assessmentUpdateRequestSchema,
  copyRequestSchema,
} from './requestSchemas.ts';
import { assessmentSchema, assessmentSummaryPageSchema } from './schemas.ts';
import { listAssessmentSummaries } from './summaries.ts';
import {
  createAssessment,
  deleteAssessment,
  updateAssessment,
} from './write.ts';

export const assessmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/assessments',
    summary: "Search the teacher's own assessments by title and tag",
    access: 'teacher',
    query: assessmentFiltersSchema,
    response: assessmentSummaryPageSchema,
    handle: ({ context, user, query }) =>
      listAssessmentSummaries(
        context.db,
        eq(assessments.ownerId, user.id),
        query,
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/assessments',
    summary: 'Create an assessment',
    access: 'teacher',
    body: assessmentRequestSchema,
    status: 201,
    response: assessmentSchema,
    handle: ({ context, user, body }) =>
      createAssessment(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/assessments/:id',
    summary: 'Get an own or shared assessment',
    access: 'teacher',
    params: idParamsSchema,
    response: assessmentSchema,
    handle: ({ context, user, params }) =>
      getAssessment(context.db, user.id, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/assessments/:id',
    summary: 'Replace an assessment, unless it changed after updatedAt',
    access: 'teacher',
    params: idParamsSchema,
    body: assessmentUpdateRequestSchema,
    response: assessmentSchema,
    handle: ({ context, user, params, body }) =>
      updateAssessment(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/assessments/:id',
    summary: 'Delete an assessment that has no live session',
    access: 'teacher',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteAssessment(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/assessments/:id/copy',
    summary: "Copy an own or shared assessment to the teacher's library",
    access: 'teacher',
    params: idParamsSchema,
    body: copyRequestSchema,
    status: 201,
    response: assessmentSchema,
    handle: ({ context, user, params, body }) =>
      copyAssessment(context, user.id, params.id, body.title),
  }),
];
