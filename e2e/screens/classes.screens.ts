import {
  capture,
  createTeacher,
  expect,
  failRequests,
  holdRequests,
  test,
} from '../harness';
import { openClass } from '../support/analytics';
import { createClass, enrollStudents } from '../support/classes';
import { createTaggedAssessment } from '../support/editor';
import { getField, pressButton } from '../support/interactions';
import { openQuestion, startSession } from '../support/sessions';

const STUDENT_NAMES = [
  'Aaliyah Jones',
  'Amir Haddad',
  'Ava Patel',
  'Ben Carter',
  'Camila Soto',
  'Chloe Kim',
  'Diego Muñoz',
];

const LONG_TEXT =
  'Advanced Interdisciplinary Mathematics and Engineering Honor';

async function createTeacherWithClasses() {
  const teacher = await createTeacher('Ms. Alvarez');
  const schoolClass = await createClass(teacher);
  await createClass(teacher, {
    name: 'Earth Science',
    period: '5',
    subject: 'Science',
  });
  const students = await enrollStudents(schoolClass, STUDENT_NAMES);
  await teacher.api.post(`/classes/${schoolClass.id}/flags/batch`, {
    studentIds: [students[1].user.id, students[4].user.id],
    note: 'Reteach unit rates',
  });
  return { teacher, schoolClass };
}

test('teacher home', async ({ openDevice, t }) => {
  const { teacher, schoolClass } = await createTeacherWithClasses();
  const oldClass = await createClass(teacher, {
    name: 'Summer bridge',
    period: null,
  });
  await teacher.api.post(`/classes/${oldClass.id}/archive`);
  const device = await openDevice(teacher);
  const { page } = device;
  await pressButton(page, t('classes:home.archived', { count: 1 }));
  await capture(page, 'teacher-home-archived');

  const { id: assessmentId } = await createTaggedAssessment(teacher);
  const session = await startSession(teacher, {
    classId: schoolClass.id,
    assessmentId,
  });
  await openQuestion(teacher, session);
  await page.getByText(t('liveNow')).scrollIntoViewIfNeeded();
  await capture(page, 'teacher-home');

  await device.goOffline();
  await page.getByText(t('offline.title')).scrollIntoViewIfNeeded();
  await capture(page, 'teacher-home-offline');
});

test('teacher home without classes', async ({ openDevice, t }) => {
  let releaseRequests;
  const { page } = await openDevice(await createTeacher('Ms. Alvarez'), {
    async beforeLaunch(newPage) {
      releaseRequests = await holdRequests(newPage, 'GET /classes');
    },
  });
  await expect(page.getByText(t('classes:home.title'))).toBeVisible();
  await capture(page, 'teacher-home-loading');
  await releaseRequests();
  await expect(page.getByText(t('classes:home.empty'))).toBeVisible();
  await capture(page, 'teacher-home-empty');

  await pressButton(page, t('classes:addClass'));
  await getField(page, t('classes:form.name')).fill('Period 3 Math');
  await capture(page, 'class-form');
  await pressButton(page, t('classes:form.create'));
  await capture(page, 'class-form-invalid');
  await page.keyboard.press('Escape');
  await expect(page.getByText(t('discard.title'))).toBeVisible();
  await capture(page, 'class-form-discard');
});

test('teacher home error', async ({ openDevice, t }) => {
  const { page } = await openDevice(await createTeacher(), {
    beforeLaunch: newPage => failRequests(newPage, 'GET /classes'),
  });
  await expect(page.getByText(t('loadFailed'))).toBeVisible();
  await capture(page, 'teacher-home-error');
});

test('class editor', async ({ openDevice, t }) => {
  const { page } = await openDevice((await createTeacherWithClasses()).teacher);
  await openClass(page);
  await expect(page.getByText('Aaliyah Jones')).toBeVisible();
  await capture(page, 'class-editor');

  await pressButton(page, t('classes:code.show'));
  await capture(page, 'class-code');
  await pressButton(page, t('back'));

  await page.getByRole('button', { name: /^Aaliyah Jones/ }).click();
  await capture(page, 'roster-menu');
  await pressButton(page, t('classes:rosterName.action'));
  await getField(page, t('classes:rosterName.label')).waitFor();
  await capture(page, 'roster-name');
  await pressButton(page, t('save'));
  await pressButton(
    page,
    t('classes:removal.spokenLabel', { name: 'Aaliyah Jones' }),
  );
  await page.getByRole('switch').waitFor();
  await capture(page, 'roster-remove');
  await pressButton(page, t('cancel'));

  await page.getByRole('tab', { name: t('classes:tabs.flags') }).click();
  await page.getByText('Reteach unit rates').first().waitFor();
  await capture(page, 'class-editor-flags');
  await page.getByRole('tab', { name: t('classes:tabs.sessions') }).click();
  await page.getByText(t('analytics:sessions.emptyTitle')).waitFor();
  await capture(page, 'class-editor-sessions');

  await pressButton(page, t('classes:editClass'));
  await capture(page, 'class-menu');
  await pressButton(page, t('classes:archive.action'));
  await page.getByText(t('classes:archive.message')).waitFor();
  await capture(page, 'class-archive');
  await pressButton(page, t('classes:archive.action'));
  await page.getByRole('tab', { name: t('classes:tabs.roster') }).click();
  await capture(page, 'class-editor-archived');
});

test('class editor states', async ({ openDevice, t }) => {
  const teacher = await createTeacher();
  await createClass(teacher);
  const { page, goOffline } = await openDevice(teacher);
  const restoreRequests = await failRequests(page, 'GET /classes/*/students');
  await openClass(page);
  await page.getByText(t('loadFailed')).waitFor();
  await capture(page, 'class-editor-error');

  await restoreRequests();
  const releaseRequests = await holdRequests(page, 'GET /classes/*/students');
  await pressButton(page, t('retry'));
  await capture(page, 'class-editor-loading');
  await releaseRequests();
  await page.getByText(t('classes:roster.empty')).waitFor();
  await capture(page, 'class-editor-empty');

  await goOffline();
  await capture(page, 'class-editor-offline');
});

test('classes with the longest text', async ({ openDevice, t }) => {
  const teacher = await createTeacher(LONG_TEXT);
  const schoolClass = await createClass(teacher, {
    name: LONG_TEXT,
    subject: LONG_TEXT,
    period: LONG_TEXT.slice(0, 30),
  });
  await enrollStudents(schoolClass, ['W'.repeat(60)]);
  const { page } = await openDevice(teacher);
  await page.getByText(schoolClass.joinCode).waitFor();
  await capture(page, 'teacher-home-long');
  await openClass(page, LONG_TEXT);
  await page.getByText('W'.repeat(60)).waitFor();
  await capture(page, 'class-editor-long');
  await pressButton(page, t('classes:code.show'));
  await capture(page, 'class-code-long');
});
