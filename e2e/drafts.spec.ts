import {
  createTeacher,
  expect,
  test,
  type Account,
  type OpenDevice,
  type Translate,
} from './harness';
import { createEditorDriver, createTaggedAssessment } from './support/editor';

async function listTitles(teacher: Account) {
  const { items } = await teacher.api.get('/assessments');
  return items.map((item: { title: string }) => item.title).sort();
}

test('an incomplete assessment is restored after a restart', async ({
  openDevice,
  t,
}) => {
  const { page } = await openDevice(await createTeacher());
  const editor = createEditorDriver(page, t);
  await editor.openNewAssessment();
  await editor.getField('editor:titleLabel').fill('Photosynthesis');
  await editor.pressButton('editor:addQuestion');
  await editor.getField('editor:prompt').pressSequentially('Where does the');

  await page.reload();

  await editor.openLibrary();
  await expect(editor.getCard('Photosynthesis')).toContainText(
    'Draft on this device',
  );
  await editor.openAssessment('Photosynthesis');
  await expect(editor.getQuestion(1)).toContainText('Where does the');
});

test('an edit made offline is saved after a restart and a reconnect', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  await createTaggedAssessment(teacher);
  const { page, setServerReachable } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openAssessment('Unit rates');
  await setServerReachable(false);
  await editor.getField('editor:titleLabel').fill('Edited offline');
  await editor.waitForStatus('draft');

  await page.reload();
  await editor.openLibrary();
  await editor.waitForStatus('draft');
  await setServerReachable(true);

  await expect.poll(() => listTitles(teacher)).toEqual(['Edited offline']);
});

test('a lost response to the first save creates no duplicate and no conflict', async ({
  openDevice,
  t,
}) => {
  const teacher = await createTeacher();
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openNewAssessment();
  await page.route('**/assessments', async route => {
    if (route.request().method() === 'POST') {
      await route.fetch();
      await route.abort();
    } else {
      await route.fallback();
    }
  });
  await editor.getField('editor:titleLabel').fill('First');
  await editor.waitForStatus('draft');
  await page.unroute('**/assessments');

  await editor.getField('editor:titleLabel').fill('First, then more');

  await editor.waitForStatus('saved');
  expect(await listTitles(teacher)).toEqual(['First, then more']);
});

for (const [choice, expectedTitles] of [
  ['keepLocal', ['From the phone']],
  ['keepRemote', ['From the tablet']],
  ['keepBoth', ['From the phone (copy)', 'From the tablet']],
] as const) {
  test(`resolving a conflict with ${choice} keeps what it says`, async ({
    openDevice,
    t,
  }) => {
    const teacher = await createTeacher();
    const assessment = await createTaggedAssessment(teacher);
    const { page } = await openDevice(teacher);
    const editor = createEditorDriver(page, t);
    await editor.openAssessment('Unit rates');
    await teacher.api.put(`/assessments/${assessment.id}`, {
      ...assessment,
      title: 'From the tablet',
    });
    await editor.getField('editor:titleLabel').fill('From the phone');

    await page
      .getByRole('button', { name: t(`editor:conflict.${choice}`) })
      .click();

    await editor.waitForStatus('saved');
    await expect(editor.getField('editor:titleLabel')).toHaveValue(
      expectedTitles.at(-1)!,
    );
    await expect.poll(() => listTitles(teacher)).toEqual(expectedTitles);
  });
}

test.describe('editing an assessment that another device deleted', () => {
  async function editDeletedAssessment(openDevice: OpenDevice, t: Translate) {
    const teacher = await createTeacher();
    const assessment = await createTaggedAssessment(teacher);
    const { page } = await openDevice(teacher);
    const editor = createEditorDriver(page, t);
    await editor.openAssessment('Unit rates');
    await teacher.api.delete(`/assessments/${assessment.id}`);
    await editor.getField('editor:titleLabel').fill('From the phone');
    return { teacher, page, editor };
  }

  test('saves the edit as a new assessment when the teacher keeps it', async ({
    openDevice,
    t,
  }) => {
    const { teacher, editor } = await editDeletedAssessment(openDevice, t);

    await editor.pressButton('editor:deleted.keep');

    await editor.waitForStatus('saved');
    expect((await teacher.api.get('/assessments')).items).toMatchObject([
      { title: 'From the phone', questionCount: 1 },
    ]);
  });

  test('returns to an empty library when the teacher discards it', async ({
    openDevice,
    t,
  }) => {
    const { teacher, page, editor } = await editDeletedAssessment(
      openDevice,
      t,
    );

    await editor.pressButton('editor:deleted.discard');

    await expect(page.getByText(t('assessments:empty.title'))).toBeVisible();
    expect(await listTitles(teacher)).toEqual([]);
  });

  test('keeps the draft in the library until the teacher chooses', async ({
    openDevice,
    t,
  }) => {
    const { page, editor } = await editDeletedAssessment(openDevice, t);
    await page.getByText(t('editor:deleted.keep')).waitFor();

    await page.keyboard.press('Escape');
    await editor.pressButton('back');

    await expect(editor.getCard('From the phone')).toContainText(
      'Deleted on another device',
    );
  });
});
