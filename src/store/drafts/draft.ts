import type { Schemas } from '../../services/api';
import {
  toAssessmentValues,
  type AssessmentValues,
} from '../../utils/editor/values';

/** An assessment as this device has it. It is also in storage while it has unsaved edits. */
export interface Draft {
  id: string;
  values: AssessmentValues;
  /** Incremented by each edit. */
  revision: number;
  /** The latest `revision` that the server has. */
  savedRevision: number;
  /** The server's version that `values` derive from; null before the first save. */
  baseUpdatedAt: string | null;
  /** A save whose outcome is unknown. It is repeated before anything newer is sent. */
  pendingSave: {
    request: Schemas['AssessmentRequest'];
    revision: number;
  } | null;
  /** Incremented when the server's version replaces `values`, so that forms start again. */
  loadCount: number;
  /** A newer version from another device. Nothing is saved until the teacher chooses. */
  conflict?: Schemas['Assessment'];
  /** Another device deleted the assessment. Nothing is saved until the teacher chooses. */
  isDeleted?: boolean;
  saveError?: unknown;
}

export function createDraft(id: string, values: AssessmentValues): Draft {
  return {
    id,
    values,
    revision: 0,
    savedRevision: 0,
    baseUpdatedAt: null,
    pendingSave: null,
    loadCount: 0,
  };
}

export function createSavedDraft(
  assessment: Schemas['Assessment'],
  replaced?: Draft,
): Draft {
  return {
    ...createDraft(assessment.id, toAssessmentValues(assessment)),
    baseUpdatedAt: assessment.updatedAt,
    loadCount: replaced ? replaced.loadCount + 1 : 0,
  };
}

export function isAwaitingChoice(draft: Draft): boolean {
  return draft.conflict !== undefined || draft.isDeleted === true;
}

export function hasUnsavedEdits(draft: Draft): boolean {
  return draft.revision > draft.savedRevision;
}
