import { createStudent, createTeacher, expect, test } from './harness';
import { createClass, enrollStudents, joinClass } from './support/classes';
import { getField, pressButton } from './support/interactions';

async function openClassEditor(openDevice, studentNames: string[] = []) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const students = await enrollStudents(schoolClass, studentNames);
  const device = await openDevice(teacher);
  await device.page.getByRole('button', { name: /^Period 3 Math/ }).click();
  return { ...device, teacher, schoolClass, students };
}

test('the roster shows a student who joins, without a refresh', async ({
  openDevice,
}) => {
  const { page, schoolClass } = await openClassEditor(openDevice);
  await expect(page.getByText('No students yet')).toBeVisible();

  await enrollStudents(schoolClass, ['Maya Chen']);

  await expect(page.getByText('Maya Chen')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Roster · 1' })).toBeVisible();
});

test('the board counts students as they join', async ({ openDevice }) => {
  const { page, schoolClass } = await openClassEditor(openDevice);
  await pressButton(page, 'Show the class');
  await expect(page.getByText('Waiting for students')).toBeVisible();

  await enrollStudents(schoolClass, ['Maya Chen', 'Ben Carter']);

  await expect(page.getByText('2 students have joined')).toBeVisible();
});

test('a student who is removed with a code replacement cannot rejoin', async ({
  openDevice,
}) => {
  const { page, schoolClass, students } = await openClassEditor(openDevice, [
    'Maya Chen',
  ]);

  await pressButton(page, 'Remove Maya Chen');
  await page.getByRole('switch', { name: /Also replace the code/ }).click();
  await pressButton(page, 'Remove');

  await expect(page.getByText('No students yet')).toBeVisible();
  await expect(joinClass(students[0], schoolClass)).rejects.toThrow(
    'unknownJoinCode',
  );
});

test('a roster name replaces the name in the roster', async ({
  openDevice,
}) => {
  const { page } = await openClassEditor(openDevice, ['xX_maya_Xx']);

  await page.getByRole('button', { name: /^xX_maya_Xx/ }).click();
  await pressButton(page, 'Change roster name');
  await getField(page, 'Name on your roster').fill('Maya Chen');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^Maya Chen, xX_maya_Xx/ }),
  ).toBeVisible();
});

test('an edited class is up to date on Home', async ({ openDevice }) => {
  const { page } = await openClassEditor(openDevice);

  await pressButton(page, 'Edit class');
  await pressButton(page, 'Name, period and subject');
  await getField(page, 'Class name').fill('Algebra');
  await getField(page, 'Period (optional)').clear();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: /^Algebra, 0 students/ }),
  ).toBeVisible();
});

test('an archived class can be found on Home and restored', async ({
  openDevice,
}) => {
  const { page, schoolClass } = await openClassEditor(openDevice);
  await pressButton(page, 'Edit class');
  await pressButton(page, 'Archive class');
  await expect(page.getByText('Archive Period 3 Math?')).toBeVisible();
  await pressButton(page, 'Archive class');
  await pressButton(page, 'Back');

  await pressButton(page, '1 archived class');
  await page.getByRole('button', { name: /^Period 3 Math/ }).click();
  await pressButton(page, 'Restore class');

  await expect(
    page.getByRole('button', { name: 'Show the class' }),
  ).toBeVisible();
  await expect(
    joinClass(await createStudent(), schoolClass),
  ).resolves.toBeDefined();
});
