import { createDraftStore } from '.';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { buildAssessment } from '../../../dev/testing/assessmentFixtures';
import { ApiError } from '../../services/api';
import { createUserStorage } from '../../services/userStorage';
import { createAssessmentValues } from '../../utils/editor/values';

const assessment = buildAssessment();
const { id } = assessment;
const NEWER = '2027-01-10T11:00:00.000Z';
const networkFailure = new ApiError({ code: 'networkFailure', message: '' });
const conflict = new ApiError({
  code: 'assessmentConflict',
  message: '',
  status: 409,
});
const notFound = new ApiError({ code: 'notFound', message: '', status: 404 });

const runTimers = () => jest.runOnlyPendingTimersAsync();

async function startStore(
  storage = createUserStorage(createFakeStorage({}), 'teacher'),
) {
  const createRequestMock = () =>
    jest.fn().mockResolvedValue({ ...assessment, updatedAt: NEWER });
  const api = {
    get: createRequestMock(),
    post: createRequestMock(),
    put: createRequestMock(),
    patch: createRequestMock(),
    delete: createRequestMock(),
  };
  const store = createDraftStore({
    api,
    storage,
    onSaved: jest.fn(),
    onStorageError: jest.fn(),
  });
  await store.start();
  store.loadAssessment(assessment);
  const listPutBodies = () => api.put.mock.calls.map(([, { body }]) => body);
  return { api, store, storage, listPutBodies };
}

function holdRequest(request: jest.Mock) {
  let resolveRequest = (_: unknown) => {};
  request.mockReturnValueOnce(
    new Promise(resolve => (resolveRequest = resolve)),
  );
  return () => resolveRequest({ ...assessment, updatedAt: NEWER });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('sends one request for a burst of edits', async () => {
    const { store, listPutBodies } = await startStore();

    ['A', 'AB', 'ABC'].forEach(title => store.editDraft(id, { title }));
    await runTimers();

    expect(listPutBodies()).toMatchObject([
      { title: 'ABC', updatedAt: assessment.updatedAt },
    ]);
  });

  it('sends an edit made during a save afterwards, on the new version', async () => {
    const { api, store, listPutBodies } = await startStore();
    const releaseRequest = holdRequest(api.put);
    store.editDraft(id, { title: 'A' });
    await runTimers();

    store.editDraft(id, { title: 'AB' });
    await runTimers();
    releaseRequest();
    await runTimers();

    expect(listPutBodies()).toMatchObject([
      { title: 'A' },
      { title: 'AB', updatedAt: NEWER },
    ]);
  });

  it('does not count a discarded save as saving a later edit', async () => {
    const { api, store, listPutBodies } = await startStore();
    const releaseRequest = holdRequest(api.put);
    store.editDraft(id, { title: 'Discarded' });
    await runTimers();
    store.discardEdits(id);
    store.loadAssessment(assessment);

    store.editDraft(id, { title: 'Later' });
    releaseRequest();
    await runTimers();

    expect(listPutBodies().at(-1)).toMatchObject({ title: 'Later' });
  });

  it('does not send an incomplete assessment', async () => {
    const { api, store } = await startStore();

    store.editDraft(id, { title: '' });
    await runTimers();

    expect(api.put).not.toHaveBeenCalled();
  });

  it('retries by itself after a network failure', async () => {
    const { api, store, listPutBodies } = await startStore();
    api.put.mockRejectedValueOnce(networkFailure);
    store.editDraft(id, { title: 'A' });
    await runTimers();

    await runTimers();

    expect(listPutBodies()).toMatchObject([{ title: 'A' }, { title: 'A' }]);
  });
});

describe('an assessment that another device deleted', () => {
  async function editDeletedAssessment() {
    const context = await startStore();
    context.api.put.mockRejectedValue(notFound);
    context.store.editDraft(id, { title: 'A' });
    await runTimers();
    return context;
  }

  it('is not created again by further edits', async () => {
    const { api, store } = await editDeletedAssessment();

    store.editDraft(id, { title: 'AB' });
    await runTimers();

    expect(api.post).not.toHaveBeenCalled();
  });

  it('is created with the latest edit once the teacher keeps it', async () => {
    const { api, store } = await editDeletedAssessment();
    store.editDraft(id, { title: 'AB' });

    store.keepDeletedDraft(id);
    await runTimers();

    expect(api.post.mock.calls).toMatchObject([
      ['/assessments', { body: { id, title: 'AB' } }],
    ]);
  });

  it('still awaits the choice after a restart', async () => {
    const first = await editDeletedAssessment();
    first.store.stop();

    const second = await startStore(first.storage);

    expect(second.store.getDraft(id)).toMatchObject({
      isDeleted: true,
      values: { title: 'A' },
    });
  });
});

describe('conflicts', () => {
  it('does not mistake its own save with a lost response for a conflict', async () => {
    const { api, store, listPutBodies } = await startStore();
    api.put
      .mockRejectedValueOnce(networkFailure)
      .mockRejectedValueOnce(conflict);
    api.get.mockResolvedValue({ ...assessment, title: 'A', updatedAt: NEWER });
    store.editDraft(id, { title: 'A' });
    await runTimers();

    store.editDraft(id, { title: 'AB' });
    await runTimers();

    expect(listPutBodies().at(-1)).toMatchObject({
      title: 'AB',
      updatedAt: NEWER,
    });
  });

  it('sends nothing more until a conflict is resolved', async () => {
    const { api, store } = await startStore();
    api.put.mockRejectedValueOnce(conflict);
    store.editDraft(id, { title: 'A' });
    await runTimers();

    store.editDraft(id, { title: 'AB' });
    await runTimers();

    expect(api.put).toHaveBeenCalledTimes(1);
  });

  it('adopts a newer version when nothing is unsaved', async () => {
    const { store } = await startStore();

    store.loadAssessment({ ...assessment, title: 'Remote', updatedAt: NEWER });

    expect(store.getDraft(id)?.values.title).toBe('Remote');
  });

  it('keeps unsaved edits when a newer version loads', async () => {
    const { store } = await startStore();
    store.editDraft(id, { title: 'Local' });

    store.loadAssessment({ ...assessment, title: 'Remote', updatedAt: NEWER });

    expect(store.getDraft(id)?.values.title).toBe('Local');
  });
});

describe('storage', () => {
  it('saves a stored edit at the next start', async () => {
    const first = await startStore();
    first.store.editDraft(id, { title: 'A' });
    await jest.advanceTimersByTimeAsync(0);
    first.store.stop();

    const second = await startStore(first.storage);

    expect(second.listPutBodies()).toMatchObject([{ title: 'A' }]);
  });

  it('holds no draft once it is saved', async () => {
    const { store, storage } = await startStore();

    store.editDraft(id, { title: 'A' });
    await runTimers();

    expect(await storage.listKeys('draft:')).toEqual([]);
  });

  it('holds no blank new assessment', async () => {
    const { store, storage } = await startStore();

    store.addDraft(createAssessmentValues());
    await runTimers();

    expect(await storage.listKeys('draft:')).toEqual([]);
  });

  it('is not written after sign-out', async () => {
    const { store, storage } = await startStore();

    store.editDraft(id, { title: 'A' });
    store.stop();
    await runTimers();

    expect(await storage.listKeys('draft:')).toEqual([]);
  });
});

describe('deleteAssessment', () => {
  it('waits for a save in flight', async () => {
    const { api, store } = await startStore();
    holdRequest(api.put);
    store.editDraft(id, { title: 'A' });
    await runTimers();

    store.deleteAssessment(id);
    await runTimers();

    expect(api.delete).not.toHaveBeenCalled();
  });

  it('keeps the draft when the request fails', async () => {
    const { api, store } = await startStore();
    api.delete.mockRejectedValue(networkFailure);
    store.editDraft(id, { title: '' });

    await expect(store.deleteAssessment(id)).rejects.toBe(networkFailure);

    expect(store.getDraft(id)).toBeDefined();
  });
});
