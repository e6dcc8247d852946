import { createStudent, createTeacher, expect, test } from '../harness';
import { createClass } from '../support/classes';
import { getField, pressButton } from '../support/interactions';

test('acceptance check 2: a new class appears with a 6-character code and 0 students', async ({
  openDevice,
}) => {
  const { page } = await openDevice(await createTeacher());

  await pressButton(page, 'Add class');
  await getField(page, 'Class name').fill('Period 3 Math');
  await page.getByRole('radio', { name: 'Math' }).click();
  await pressButton(page, 'Create class');

  const card = page.getByRole('button', { name: /^Period 3 Math/ });
  await expect(card.getByText(/^[2-9A-Z]{6}$/)).toBeVisible();
  await expect(card.getByText('0 students')).toBeVisible();
});

test("acceptance check 3: a student joins by code and the teacher's count goes up by one", async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const { joinCode } = await createClass(teacher);
  const { page: teacherPage } = await openDevice(teacher);
  const { page: studentPage } = await openDevice(await createStudent());
  await expect(teacherPage.getByText('Period 3 · 0 students')).toBeVisible();

  await getField(studentPage, 'Join class').fill(joinCode);
  await pressButton(studentPage, 'Join');
  await pressButton(studentPage, 'Not now');

  await expect(
    studentPage.getByText('Period 3 Math', { exact: true }),
  ).toBeVisible();
  await expect(teacherPage.getByText('Period 3 · 1 student')).toBeVisible();
});
