import { hasErrorCode, type ApiClient, type Schemas } from '../../services/api';
import { toAssessmentRequest } from '../../utils/editor/requests';
import { toAssessmentValues } from '../../utils/editor/values';
import type { Draft } from './draft';

type Request = Schemas['AssessmentRequest'];

function writeAssessment(
  api: ApiClient,
  { id, baseUpdatedAt }: Draft,
  request: Request,
) {
  return baseUpdatedAt === null
    ? api.post('/assessments', { body: { ...request, id } })
    : api.put('/assessments/{id}', {
        path: { id },
        body: { ...request, updatedAt: baseUpdatedAt },
      });
}

/** Resolves with the server's version, which is `request` unless `isConflict`. */
export async function sendSave(api: ApiClient, draft: Draft, request: Request) {
  try {
    return {
      assessment: await writeAssessment(api, draft, request),
      isConflict: false,
    };
  } catch (error) {
    if (!hasErrorCode(error, 'assessmentConflict')) {
      throw error;
    }
  }
  // The newer version is this same request when the response to an earlier attempt was lost.
  const assessment = await api.get('/assessments/{id}', {
    path: { id: draft.id },
  });
  const storedRequest = toAssessmentRequest(toAssessmentValues(assessment));
  return {
    assessment,
    isConflict: JSON.stringify(storedRequest) !== JSON.stringify(request),
  };
}
