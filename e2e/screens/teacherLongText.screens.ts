import { limits } from '../../src/services/api/generated/limits';
import { capture, createTeacher, test } from '../harness';
import { openClass, pressRow, runSession } from '../support/analytics';
import { createTarget } from '../support/assessments';
import { createClass, enrollStudents } from '../support/classes';
import { createEditorDriver } from '../support/editor';
import { pressButton } from '../support/interactions';
import { createOrg } from '../support/orgs';
import { buildText } from '../support/text';

const TITLE = buildText('Review', limits.assessmentTitleMaxLength);

let teacher;

test.beforeAll(async () => {
  teacher = await createTeacher(
    buildText('Teacher', limits.displayNameMaxLength),
  );
  const org = await createOrg(teacher, {
    name: buildText('School', limits.orgNameMaxLength),
  });
  const schoolClass = await createClass(teacher, {
    name: buildText('Class', limits.classNameMaxLength),
  });
  const students = await enrollStudents(
    schoolClass,
    ['Ana', 'Ben'].map(name => buildText(name, limits.displayNameMaxLength)),
  );
  const target = await createTarget(teacher, {
    code: buildText('Target', limits.targetCodeMaxLength),
    description: buildText('Skill', limits.targetDescriptionMaxLength),
  });
  const choices = ['Right', 'Wrong'].map(prefix =>
    buildText(prefix, limits.choiceMaxLength),
  );
  const question = {
    prompt: buildText('Prompt', limits.promptMaxLength),
    choices,
    correct: choices[0],
    points: limits.maxPoints,
  };
  await runSession(
    { teacher, schoolClass, students, target },
    {
      title: TITLE,
      shareScope: 'school',
      shareOrgId: org.id,
      questions: [question, question, question],
      answers: students.map(
        () => [choices[1], choices[0], choices[0]] as string[],
      ),
    },
  );
  await teacher.api.post(`/classes/${schoolClass.id}/flags`, {
    studentId: students[0]?.user.id,
    note: buildText('Note', limits.flagNoteMaxLength),
  });
});

test('authoring with the longest text', async ({ openDevice, t }) => {
  const { page } = await openDevice(teacher);
  const editor = createEditorDriver(page, t);
  await editor.openLibrary();
  await editor.getCard(TITLE).waitFor();
  await capture(page, 'library-long');

  await editor.openAssessment(TITLE);
  await capture(page, 'editor-long');

  await editor.getQuestion(1).click();
  await editor
    .getField('editor:choice', { letter: 'B' })
    .scrollIntoViewIfNeeded();
  await capture(page, 'question-long');
});

test('sharing and account with the longest text', async ({ openDevice, t }) => {
  const { page } = await openDevice(teacher);
  await page.getByRole('tab', { name: t('tabs.shared') }).click();
  await page.getByText(TITLE).waitFor();
  await capture(page, 'shared-library-long');

  await pressRow(page, TITLE);
  await page
    .getByText(/^Prompt/)
    .first()
    .waitFor();
  await capture(page, 'shared-preview-long');

  await pressButton(page, t('back'));
  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await capture(page, 'account-long');

  await pressButton(page, t('account:profile.orgs'));
  await page.getByRole('button', { name: /^School inter/ }).click();
  await page.getByText(t('orgs:admin')).waitFor();
  await capture(page, 'org-detail-long');
});

test('analytics with the longest text', async ({ openDevice, t }) => {
  const { page } = await openDevice(teacher);
  await openClass(page, 'Class inter');
  await page.getByRole('tab', { name: t('classes:tabs.sessions') }).click();
  await page.getByText(TITLE).click();
  await page.getByText(t('analytics:reteach.title')).waitFor();
  await capture(page, 'results-long');

  await pressButton(page, t('analytics:classAnalytics'));
  await page.getByText(t('analytics:heatMap.title')).scrollIntoViewIfNeeded();
  await capture(page, 'analytics-long');

  await pressRow(page, t('analytics:heatMap.title'));
  await capture(page, 'heat-map-long');

  await pressRow(page, 'Ana inter');
  await page.getByText(/^Note/).waitFor();
  await capture(page, 'profile-long');

  await page
    .getByRole('button', { name: /^Target inter/ })
    .last()
    .click();
  await page.getByText(t('analytics:standard.recent')).waitFor();
  await capture(page, 'standard-long');
});
