import { expect, test } from '../harness';
import { createStudentClassroom } from '../support/answering';
import { buildQuestion } from '../support/assessments';
import { pressTab } from '../support/interactions';
import { completeSession, createGoal } from '../support/progress';

test('acceptance check 7: a standard with 1 scored question shows "Not enough data"', async ({
  openDevice,
}) => {
  const classroom = await createStudentClassroom([buildQuestion()]);
  await completeSession(classroom, ['25']);
  const { page } = await openDevice(classroom.student);

  await pressTab(page, 'My progress');

  await expect(page.getByText(classroom.target.code)).toBeVisible();
  await expect(page.getByText('Not enough data')).toBeVisible();
});

test('acceptance check 8: 8 of 10 points shows 80% mastery and meets a goal of 75%', async ({
  openDevice,
}) => {
  const classroom = await createStudentClassroom(
    [4, 4, 2].map(points => buildQuestion({ points })),
  );
  const { student, target } = classroom;
  await completeSession(classroom, ['25', '25', '10']);
  await createGoal(student, { standardId: target.id, targetPct: 75 });
  const { page } = await openDevice(student);

  await pressTab(page, 'Goals');

  await expect(page.getByText('80% mastery · goal 75%')).toBeVisible();
  await expect(page.getByText('Met', { exact: true })).toBeVisible();
});
