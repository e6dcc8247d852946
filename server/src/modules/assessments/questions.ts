import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { questions, questionStandards } from '../../db/schema/index.ts';
import type { QuestionRequest } from './requestSchemas.ts';

// String(1e-7) has an exponent, which parseNumber refuses.
const plainNumberFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 21,
});

/** The question rows in order, each with its `standardIds`. */
export function listQuestions(db: Database, assessmentId: string) {
  const tagIds = db
    .select({ id: questionStandards.standardId })
    .from(questionStandards)
    .where(eq(questionStandards.questionId, questions.id))
    .orderBy(questionStandards.position);
  return db
    .select({
      ...getTableColumns(questions),
      standardIds: sql<string[]>`array${tagIds}`,
    })
    .from(questions)
    .where(eq(questions.assessmentId, assessmentId))
    .orderBy(questions.position);
}

/** Drops the fields that do not apply to the question's type. */
function toContentColumns(question: QuestionRequest) {
  const { type, tolerance } = question;
  const correctAnswer = question.correct || null;
  const requiresExactForm = type === 'numeric' && question.requiresExactForm;
  const hasTolerance =
    type === 'numeric' && !requiresExactForm && tolerance !== null;
  return {
    type,
    prompt: question.prompt,
    choices: type === 'mc' ? question.choices : [],
    correctAnswer,
    acceptedAnswers:
      type === 'text' && correctAnswer ? question.acceptedAnswers : [],
    tolerance: hasTolerance ? plainNumberFormat.format(tolerance) : null,
    requiresExactForm,
    explanation: question.explanation,
    points: question.points,
  };
}

/** Keeps each requested id, unless another question has it. */
async function assignIds(db: Database, requests: QuestionRequest[]) {
  const requestedIds = requests.flatMap(request => request.id ?? []);
  const existing = await db
    .select({ id: questions.id })
    .from(questions)
    .where(inArray(questions.id, requestedIds));
  const usedIds = new Set(existing.map(row => row.id));
  return requests.map(request => {
    const id =
      request.id && !usedIds.has(request.id) ? request.id : randomUUID();
    usedIds.add(id);
    return { ...request, id };
  });
}

export async function replaceQuestions(
  tx: Database,
  assessmentId: string,
  requests: QuestionRequest[],
) {
  await tx.delete(questions).where(eq(questions.assessmentId, assessmentId));
  if (requests.length === 0) {
    return;
  }
  const identified = await assignIds(tx, requests);
  await tx.insert(questions).values(
    identified.map((question, position) => ({
      ...toContentColumns(question),
      id: question.id,
      assessmentId,
      position,
    })),
  );
  const tags = identified.flatMap(question =>
    [...new Set(question.standardIds)].map((standardId, position) => ({
      questionId: question.id,
      standardId,
      position,
    })),
  );
  if (tags.length > 0) {
    await tx.insert(questionStandards).values(tags);
  }
}
