import { hasErrorCode, type ApiClient, type Schemas } from '../../services/api';
import type { UserStorage } from '../../services/userStorage';
import { replaceTag, type Tag } from '../../utils/assessments';
import { getCopyTitle } from '../../utils/editor/copyTitle';
import { copyQuestion } from '../../utils/editor/questionList';
import type {
  AssessmentValues,
  QuestionValues,
} from '../../utils/editor/values';
import { generateId } from '../../utils/generateId';
import { PRIVATE_SHARING } from '../../utils/sharing';
import { createAutosaver } from './createAutosaver';
import { createDraftTable } from './createDraftTable';
import { createDraft, createSavedDraft, hasUnsavedEdits } from './draft';

export type { DraftState } from './createDraftTable';
export { hasUnsavedEdits, isAwaitingChoice, type Draft } from './draft';

export type DraftStore = ReturnType<typeof createDraftStore>;

interface DraftStoreOptions {
  api: ApiClient;
  storage: UserStorage;
  /** Receives each version that the server returns to a save. */
  onSaved: (assessment: Schemas['Assessment']) => void;
  onStorageError: (error: unknown) => void;
}

/** A teacher's assessment edits. It outlives the editor, so a save continues after its screen closes. */
export function createDraftStore({
  api,
  storage,
  onSaved,
  onStorageError,
}: DraftStoreOptions) {
  const table = createDraftTable(storage, onStorageError);
  const autosaver = createAutosaver(table, api, onSaved);

  function editDraft(id: string, changes: Partial<AssessmentValues>) {
    const draft = table.getDraft(id);
    if (draft) {
      table.updateDraft(id, {
        values: { ...draft.values, ...changes },
        revision: draft.revision + 1,
      });
      autosaver.scheduleSave(id);
    }
  }

  /** A blank assessment is kept only from its first edit on. */
  function addDraft(values: AssessmentValues, id = generateId()) {
    const isBlank = values.questions.length === 0 && !values.title;
    table.setDraft({ ...createDraft(id, values), revision: isBlank ? 0 : 1 });
    autosaver.saveDraft(id);
    return id;
  }

  async function saveAllDrafts() {
    await Promise.all(
      table.listDrafts().map(({ id }) => autosaver.saveDraft(id)),
    );
  }

  return {
    subscribe: table.store.subscribe,
    getState: table.store.getState,
    getDraft: table.getDraft,
    addDraft,
    editDraft,
    saveDraft: autosaver.saveDraft,
    saveAllDrafts,

    async start() {
      await table.open();
      await saveAllDrafts();
    },

    stop() {
      table.close();
      autosaver.cancelTimers();
    },

    /** Adopts the server's version if it is newer and would replace no unsaved edit. */
    loadAssessment(assessment: Schemas['Assessment']) {
      const draft = table.getDraft(assessment.id);
      if (
        !draft ||
        (!hasUnsavedEdits(draft) &&
          assessment.updatedAt > (draft.baseUpdatedAt ?? ''))
      ) {
        table.setDraft(createSavedDraft(assessment, draft));
      }
    },

    discardEdits: table.removeDraft,

    editQuestions(
      id: string,
      update: (questions: QuestionValues[]) => QuestionValues[],
    ) {
      editDraft(id, {
        questions: update(table.getDraft(id)?.values.questions ?? []),
      });
    },

    /** Not an edit: the server stores tags by id. */
    renameTag(renamed: Tag) {
      for (const { id, values } of table.listDrafts()) {
        const questions = values.questions.map(question => ({
          ...question,
          tags: replaceTag(question.tags, renamed),
        }));
        table.updateDraft(id, { values: { ...values, questions } });
      }
    },

    duplicateDraft(id: string) {
      const values = table.getDraft(id)?.values;
      if (values) {
        addDraft({
          ...values,
          ...PRIVATE_SHARING,
          title: values.title && getCopyTitle(values.title),
          questions: values.questions.map(copyQuestion),
        });
      }
    },

    resolveConflict(id: string, keptVersion: 'local' | 'remote') {
      const draft = table.getDraft(id);
      if (draft?.conflict && keptVersion === 'remote') {
        table.setDraft(createSavedDraft(draft.conflict, draft));
      } else if (draft?.conflict) {
        table.updateDraft(id, {
          baseUpdatedAt: draft.conflict.updatedAt,
          conflict: undefined,
        });
        autosaver.saveDraft(id);
      }
    },

    /** Saves the draft as a new assessment. It keeps its id, so the open editor continues. */
    keepDeletedDraft(id: string) {
      table.updateDraft(id, { baseUpdatedAt: null, isDeleted: false });
      autosaver.saveDraft(id);
    },

    /** Waits for a save in flight, which would otherwise create the assessment again. */
    deleteAssessment(id: string) {
      return autosaver.enqueueRequest(id, async () => {
        const draft = table.getDraft(id);
        const wasNeverSent =
          draft?.baseUpdatedAt === null &&
          !draft.pendingSave &&
          !draft.conflict;
        if (!wasNeverSent) {
          await api
            .delete('/assessments/{id}', { path: { id } })
            .catch(error => {
              if (!hasErrorCode(error, 'notFound')) {
                throw error;
              }
            });
        }
        table.removeDraft(id);
      });
    },
  };
}
