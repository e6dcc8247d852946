import { standards } from '../../server/src/db/schema';
import { assessmentRequestSchema } from '../../server/src/modules/assessments/requestSchemas';
import { createAssessment } from '../../server/src/modules/assessments/write';
import type { DemoAssessment } from './content/questions';
import { getRequired, type SeedContext } from './seedContext';

/** Call it after the custom targets exist. */
export async function createLibrary(context: SeedContext, orgId: string) {
  const rows = await context.db
    .select({ id: standards.id, code: standards.code })
    .from(standards);
  const standardIdsByCode = new Map(rows.map(({ id, code }) => [code, id]));
  const assessmentIds = new Map<DemoAssessment, string>();

  const getStandardId = (code: string) => getRequired(standardIdsByCode, code);

  /** Saves the assessment on its first use. Exit tickets are shared with the school. */
  async function saveAssessment(teacherId: string, content: DemoAssessment) {
    const existingId = assessmentIds.get(content);
    if (existingId) {
      return existingId;
    }
    const request = assessmentRequestSchema.parse({
      ...content,
      ...(content.format === 'exitTicket' && {
        shareScope: 'school',
        shareOrgId: orgId,
      }),
      kind: content.format === 'exam' ? 'summative' : 'formative',
      questions: content.questions.map(question => ({
        ...question,
        points: 1,
        standardIds: [getStandardId(question.standardCode)],
      })),
    });
    const { id } = await createAssessment(context, teacherId, request);
    assessmentIds.set(content, id);
    return id;
  }

  return { getStandardId, saveAssessment };
}

export type Library = Awaited<ReturnType<typeof createLibrary>>;
