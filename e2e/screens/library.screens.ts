import {
  capture,
  createTeacher,
  failRequests,
  holdRequests,
  test,
  type Account,
} from '../harness';
import {
  buildQuestion,
  createAssessment,
  createTarget,
} from '../support/assessments';
import { createEditorDriver, findStandardId } from '../support/editor';

async function createLibrary(teacher: Account) {
  const longTitle =
    'Ratios, rates and proportional relationships: the long end-of-unit review for every section';
  for (const [title, format, codes] of [
    [longTitle, 'exam', ['6rp1', '6rp2', '6rp3', '6rp3a', '6rp3b']],
    ['Cell parts', 'quiz', ['msls12']],
    ['Ratio warm-up', 'launch', ['6rp1']],
    ['Unit rates', 'exitTicket', ['6rp1', '6rp2']],
  ] as const) {
    const ids = await Promise.all(
      codes.map(code => findStandardId(teacher, code)),
    );
    const questions = ids.map(id => buildQuestion({ standardIds: [id] }));
    await createAssessment(teacher, {
      title,
      format,
      questions,
      kind: format === 'exam' ? 'summative' : 'formative',
    });
  }
}

test('library', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createLibrary(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openLibrary();
  await editor.getCard('Unit rates').waitFor();
  await capture(page, 'library');

  await editor.pressButton('assessments:options', { title: 'Unit rates' });
  await capture(page, 'library-menu');
  await editor.pressButton('delete');
  await page.getByText(t('assessments:delete.message')).waitFor();
  await capture(page, 'library-delete');
  await editor.pressButton('cancel');

  await editor.getField('assessments:filters.search').fill('volcanoes');
  await page.getByText(t('assessments:filters.noMatchTitle')).waitFor();
  await capture(page, 'library-no-match');
});

test('library without assessments', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createTeacher());
  const editor = createEditorDriver(page, t);
  const releaseRequests = await holdRequests(page, 'GET /assessments');
  await editor.openLibrary();
  await capture(page, 'library-loading');

  await releaseRequests();
  await page.getByText(t('assessments:empty.title')).waitFor();
  await capture(page, 'library-empty');

  await editor.pressButton('assessments:new.button');
  await capture(page, 'library-new');
});

test('library that cannot load', async ({ openDevice, t }) => {
  const { page, goOffline } = await openDevice(await createTeacher(), {
    beforeLaunch: newPage => failRequests(newPage, 'GET /assessments'),
  });
  await createEditorDriver(page, t).openLibrary();
  await page.getByText(t('loadFailed')).waitFor();
  await capture(page, 'library-error');

  await goOffline();
  await page.getByText(t('offline.heading')).waitFor();
  await capture(page, 'library-offline');
});

test('standards and targets', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createLibrary(teacher);
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  const openTab = (key: string) =>
    page.getByRole('tab', { name: t(`standards:tabs.${key}`) }).click();
  await editor.openLibrary();
  await editor.pressButton('standards:title');
  await page.getByText(t('standards:recent')).first().waitFor();
  await capture(page, 'standards');

  await openTab('targets');
  await page.getByText(t('standards:noTargets.title')).waitFor();
  await capture(page, 'targets-empty');

  const { code } = await createTarget(teacher);
  await openTab('catalog');
  await openTab('targets');
  await editor.pressButton('standards:target.editLabel', { code });
  await capture(page, 'target-edit');
});
