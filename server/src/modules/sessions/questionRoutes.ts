import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { saveAcceptedAnswer } from './acceptedAnswerService.ts';
import { createAdHocQuestion } from './adHocQuestionService.ts';
import {
  acceptedAnswerInputSchema,
  adHocQuestionInputSchema,
  launchInputSchema,
  scoreOverrideInputSchema,
  sessionQuestionUpdateSchema,
} from './inputSchemas.ts';
import {
  closeOpenQuestionRuns,
  closeQuestionRun,
  launchQuestions,
  repeatQuestion,
} from './questionRunService.ts';
import { setScoreOverride, updateSessionQuestion } from './regradeService.ts';
import {
  adHocQuestionSchema,
  questionRunListSchema,
  questionRunSchema,
  sessionQuestionSchema,
} from './schemas.ts';

export const sessionQuestionRoutes = [
  defineRoute({
    method: 'post',
    path: '/sessions/:id/question-runs',
    summary: 'Launch questions',
    access: 'teacher',
    params: idParamsSchema,
    body: launchInputSchema,
    status: 201,
    response: questionRunListSchema,
    handle: async ({ context, user, params, body }) => ({
      items: await launchQuestions(
        context,
        user.id,
        params.id,
        body.questionIds,
      ),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/:id/question-runs/close',
    summary: 'Close every open question',
    access: 'teacher',
    params: idParamsSchema,
    response: questionRunListSchema,
    handle: async ({ context, user, params }) => ({
      items: await closeOpenQuestionRuns(context, user.id, params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/question-runs/:id/close',
    summary: 'Close a question',
    access: 'teacher',
    params: idParamsSchema,
    response: questionRunSchema,
    handle: ({ context, user, params }) =>
      closeQuestionRun(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/question-runs/:id/repeat',
    summary: 'Open a new run of the same question',
    access: 'teacher',
    params: idParamsSchema,
    status: 201,
    response: questionRunSchema,
    handle: ({ context, user, params }) =>
      repeatQuestion(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions/:id/questions',
    summary: 'Add an ad hoc question and launch it',
    access: 'teacher',
    params: idParamsSchema,
    body: adHocQuestionInputSchema,
    status: 201,
    response: adHocQuestionSchema,
    handle: ({ context, user, params, body }) =>
      createAdHocQuestion(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/session-questions/:id',
    summary: "Change a question's correct answer, or exclude it from scores",
    access: 'teacher',
    params: idParamsSchema,
    body: sessionQuestionUpdateSchema,
    response: sessionQuestionSchema,
    handle: ({ context, user, params, body }) =>
      updateSessionQuestion(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/session-questions/:id/score-override',
    summary: 'Mark one distinct answer correct or wrong, or undo that',
    access: 'teacher',
    params: idParamsSchema,
    body: scoreOverrideInputSchema,
    response: sessionQuestionSchema,
    handle: ({ context, user, params, body }) =>
      setScoreOverride(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/session-questions/:id/accepted-answers',
    summary: 'Save an accepted text answer to the assessment',
    access: 'teacher',
    params: idParamsSchema,
    body: acceptedAnswerInputSchema,
    handle: ({ context, user, params, body }) =>
      saveAcceptedAnswer(context, user.id, params.id, body.answer),
  }),
];
