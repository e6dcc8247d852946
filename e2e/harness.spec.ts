import { createTeacher, expect, queryDatabase, test } from './harness';

test('a device opened with an account starts signed in', async ({
  openDevice,
}) => {
  const { page } = await openDevice(await createTeacher());

  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
});

test("accounts are stored in the run's database", async () => {
  const { user } = await createTeacher();

  const rows = await queryDatabase('SELECT role FROM users WHERE id = $1', [
    user.id,
  ]);

  expect(rows).toEqual([{ role: 'teacher' }]);
});

test('a device goes offline and comes back', async ({ openDevice }) => {
  const device = await openDevice(await createTeacher());
  const offlineBanner = device.page.getByText("You're offline").first();

  await device.goOffline();
  await expect(offlineBanner).toBeVisible();
  await device.goOnline();

  await expect(offlineBanner).toBeHidden();
});
