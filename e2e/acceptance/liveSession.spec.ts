import { expect, test } from '../harness';
import { buildQuestion, createAssessment } from '../support/assessments';
import { pressButton } from '../support/interactions';
import {
  createClassWithTicket,
  createLiveClass,
  getTile,
  openLiveScreen,
} from '../support/liveClass';
import { openQuestion, startSession } from '../support/sessions';

const CORRECT_FILL = 'rgb(21, 128, 61)';

test('acceptance check 4: a correct answer turns the tile green and updates percent answered', async ({
  openDevice,
}) => {
  const { teacher, schoolClass, target, students } =
    await createClassWithTicket(4);
  const question = buildQuestion({ standardIds: [target.id] });
  const assessment = await createAssessment(teacher, {
    title: 'Percents',
    questions: [question, question, question],
  });
  const session = await startSession(teacher, {
    classId: schoolClass.id,
    assessmentId: assessment.id,
  });
  await openQuestion(teacher, session);
  const { page: teacherPage } = await openDevice(teacher);
  const { page: studentPage } = await openDevice(students[0]);
  await openLiveScreen(teacherPage, 'Percents');
  await expect(teacherPage.getByText('0% answered · 0/4')).toBeVisible();

  await studentPage.getByRole('button', { name: /^Answer now/ }).click();
  await studentPage.getByRole('radio', { name: 'B, 25' }).click();
  await pressButton(studentPage, 'Submit');

  const tileFill = getTile(teacherPage, 'Aaliyah Jones, Correct')
    .locator('> div > div')
    .first();
  await expect(tileFill).toHaveCSS('background-color', CORRECT_FILL);
  await expect(teacherPage.getByText('25% answered · 1/4')).toBeVisible();
});

test('acceptance check 12: the screen stays awake for the whole live session', async ({
  openDevice,
}) => {
  const { teacher, session } = await createLiveClass(1);
  await openQuestion(teacher, session);
  const { page, getState } = await openDevice(teacher, {
    beforeLaunch: newPage => newPage.clock.install(),
  });
  await openLiveScreen(page);
  await getTile(page, 'Aaliyah Jones').waitFor();

  await page.clock.fastForward('05:00');
  await pressButton(page, 'Leave this screen; the session keeps running');
  await openLiveScreen(page);

  expect(new Set((await getState()).keepAwakeHistory)).toEqual(new Set([true]));

  await pressButton(page, 'End session');
  await pressButton(page, 'End and see results');

  await expect.poll(getState).toMatchObject({ isKeepAwakeActive: false });
});
