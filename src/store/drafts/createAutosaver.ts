import {
  ApiError,
  hasErrorCode,
  type ApiClient,
  type Schemas,
} from '../../services/api';
import { toAssessmentRequest } from '../../utils/editor/requests';
import { isAssessmentComplete } from '../../utils/editor/validation';
import type { DraftTable } from './createDraftTable';
import { hasUnsavedEdits, isAwaitingChoice, type Draft } from './draft';
import { sendSave } from './sendSave';

const AUTOSAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 10_000;

function getNextSave(draft: Draft): Draft['pendingSave'] {
  if (isAwaitingChoice(draft) || !hasUnsavedEdits(draft)) {
    return null;
  }
  if (draft.pendingSave) {
    return draft.pendingSave;
  }
  return isAssessmentComplete(draft.values)
    ? { request: toAssessmentRequest(draft.values), revision: draft.revision }
    : null;
}

/** Sends complete drafts to the server, one request at a time for each. */
export function createAutosaver(
  table: DraftTable,
  api: ApiClient,
  onSaved: (assessment: Schemas['Assessment']) => void,
) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const queues = new Map<string, Promise<unknown>>();

  function enqueueRequest(id: string, sendRequest: () => Promise<void>) {
    const result = (queues.get(id) ?? Promise.resolve()).then(
      sendRequest,
      sendRequest,
    );
    queues.set(id, result);
    return result;
  }

  function scheduleSave(id: string, delayMs = AUTOSAVE_DELAY_MS) {
    clearTimeout(timers.get(id));
    if (table.isOpen()) {
      timers.set(
        id,
        setTimeout(() => saveDraft(id), delayMs),
      );
    }
  }

  /** Skips a draft that was discarded and opened again meanwhile, whose revisions restarted. */
  function recordOutcome(
    id: string,
    save: Draft['pendingSave'],
    changes: Partial<Draft>,
  ) {
    if (table.getDraft(id)?.pendingSave === save) {
      table.updateDraft(id, changes);
    }
  }

  async function sendNextSave(id: string): Promise<void> {
    const draft = table.getDraft(id);
    const save = draft && table.isOpen() ? getNextSave(draft) : null;
    if (!draft || !save) {
      return;
    }
    table.updateDraft(id, { pendingSave: save });
    try {
      const { assessment, isConflict } = await sendSave(
        api,
        draft,
        save.request,
      );
      recordOutcome(id, save, {
        pendingSave: null,
        saveError: undefined,
        ...(isConflict
          ? { conflict: assessment }
          : {
              baseUpdatedAt: assessment.updatedAt,
              savedRevision: save.revision,
            }),
      });
      onSaved(assessment);
    } catch (saveError) {
      if (draft.baseUpdatedAt !== null && hasErrorCode(saveError, 'notFound')) {
        recordOutcome(id, save, {
          pendingSave: null,
          saveError: undefined,
          isDeleted: true,
        });
        return;
      }
      const isRefusal = saveError instanceof ApiError && saveError.isRefusal;
      recordOutcome(id, save, {
        saveError,
        pendingSave: isRefusal ? null : save,
      });
      if (!isRefusal) {
        scheduleSave(id, RETRY_DELAY_MS);
        return;
      }
    }
    // This was a repeated save, and the edits that followed it are still unsent.
    if (save.revision < draft.revision) {
      await sendNextSave(id);
    }
  }

  /** Never rejects: the outcome is in the draft. */
  function saveDraft(id: string): Promise<void> {
    clearTimeout(timers.get(id));
    return enqueueRequest(id, () => sendNextSave(id));
  }

  return {
    enqueueRequest,
    scheduleSave,
    saveDraft,
    cancelTimers: () => timers.forEach(timer => clearTimeout(timer)),
  };
}
