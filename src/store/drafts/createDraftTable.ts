import { createStore } from 'zustand';
import type { UserStorage } from '../../services/userStorage';
import type { Draft } from './draft';
import { readDrafts, writeDraft } from './draftStorage';

export interface DraftState {
  /** False until the stored drafts have been read. */
  isRestored: boolean;
  drafts: Record<string, Draft>;
}

export type DraftTable = ReturnType<typeof createDraftTable>;

/** The drafts in memory, with every change written through to storage. */
export function createDraftTable(
  storage: UserStorage,
  onStorageError: (error: unknown) => void,
) {
  const store = createStore<DraftState>(() => ({
    isRestored: false,
    drafts: {},
  }));
  const queuedIds = new Set<string>();
  let writeQueue = Promise.resolve();
  let isOpen = false;

  const getDraft = (id: string): Draft | undefined =>
    store.getState().drafts[id];

  /** Writes run in order, and keystrokes that arrive during one share the next. */
  function queueWrite(id: string) {
    if (queuedIds.has(id)) {
      return;
    }
    queuedIds.add(id);
    writeQueue = writeQueue
      .then(() => {
        queuedIds.delete(id);
        // Signing out has cleared the storage, and a late write would leave a draft behind.
        return isOpen ? writeDraft(storage, id, getDraft(id)) : undefined;
      })
      .catch(onStorageError);
  }

  function setDraft(draft: Draft) {
    store.setState(({ drafts }) => ({
      drafts: { ...drafts, [draft.id]: draft },
    }));
    queueWrite(draft.id);
  }

  return {
    store,
    getDraft,
    setDraft,
    listDrafts: () => Object.values(store.getState().drafts),
    isOpen: () => isOpen,
    async open() {
      isOpen = true;
      const stored = (await readDrafts(storage).catch(onStorageError)) ?? [];
      store.setState(({ drafts }) => ({
        isRestored: true,
        drafts: {
          ...Object.fromEntries(stored.map(draft => [draft.id, draft])),
          ...drafts,
        },
      }));
    },
    close() {
      isOpen = false;
    },
    updateDraft(id: string, changes: Partial<Draft>) {
      const draft = getDraft(id);
      if (draft) {
        setDraft({ ...draft, ...changes });
      }
    },
    removeDraft(id: string) {
      const drafts = { ...store.getState().drafts };
      delete drafts[id];
      store.setState({ drafts });
      queueWrite(id);
    },
  };
}
