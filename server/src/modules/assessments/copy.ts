import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Standard } from '../standards/schemas.ts';
import { ensureTarget } from '../standards/targets.ts';
import { getAssessment } from './read.ts';
import { createAssessment } from './write.ts';

/** Maps the id of each of another teacher's targets to the id of the copier's own. */
async function copyTargets(db: Database, teacherId: string, tags: Standard[]) {
  const ownIds = new Map<string, string>();
  for (const tag of tags) {
    if (tag.framework === 'custom' && tag.ownerId !== teacherId) {
      ownIds.set(tag.id, await ensureTarget(db, teacherId, tag));
    }
  }
  return ownIds;
}

/** Creates a private, independent copy of an own or shared assessment. */
export function copyAssessment(
  context: AppContext,
  teacherId: string,
  assessmentId: string,
  title?: string,
) {
  return context.db.transaction(async tx => {
    const source = await getAssessment(tx, teacherId, assessmentId);
    const ownIds = await copyTargets(tx, teacherId, source.standards);
    return createAssessment({ ...context, db: tx }, teacherId, {
      title: title ?? source.title,
      format: source.format,
      kind: source.kind,
      shareScope: 'private',
      shareOrgId: null,
      sourceAssessmentId: source.id,
      questions: source.questions.map(question => ({
        ...question,
        id: undefined,
        standardIds: question.standardIds.map(id => ownIds.get(id) ?? id),
      })),
    });
  });
}
