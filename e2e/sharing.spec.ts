import { createTeacher, expect, test } from './harness';
import { createTaggedAssessment } from './support/editor';
import { getField, pressButton } from './support/interactions';
import { createOrg, joinOrg, openOrgs } from './support/orgs';

async function openEditor(openDevice, teacher, fields = {}) {
  const { id } = await createTaggedAssessment(teacher, ['First'], fields);
  const { page } = await openDevice(teacher);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: /^Unit rates/ }).click();
  return {
    page,
    shareSwitch: page.getByRole('switch', { name: /^Share/ }),
    getAssessment: () => teacher.api.get(`/assessments/${id}`),
  };
}

test('a teacher creates a district from the Share sheet and shares with it', async ({
  openDevice,
}) => {
  const { page, shareSwitch, getAssessment } = await openEditor(
    openDevice,
    await createTeacher(),
  );

  await shareSwitch.click();
  await page.getByRole('button', { name: /^My district/ }).click();
  await pressButton(page, 'Create a group');
  await getField(page, 'Name').fill('Riverside Unified');
  await pressButton(page, 'Create');
  await expect(page.getByText(/Teachers in Riverside Unified/)).toBeVisible();
  await pressButton(page, 'Share');

  await expect.poll(getAssessment).toMatchObject({ shareScope: 'district' });
});

test('dismissing the Share sheet shares nothing', async ({ openDevice }) => {
  const { page, shareSwitch } = await openEditor(
    openDevice,
    await createTeacher(),
  );

  await shareSwitch.click();
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shareSwitch).not.toBeChecked();
});

test('turning Share off makes the assessment private', async ({
  openDevice,
}) => {
  const teacher = await createTeacher();
  const { id: shareOrgId } = await createOrg(teacher);
  const { shareSwitch, getAssessment } = await openEditor(openDevice, teacher, {
    shareScope: 'school',
    shareOrgId,
  });

  await shareSwitch.click();

  await expect.poll(getAssessment).toMatchObject({ shareScope: 'private' });
});

async function openSchool(openDevice) {
  const admin = await createTeacher();
  const member = await createTeacher('Mr. Okafor');
  const org = await createOrg(admin);
  await joinOrg(member, org);
  const { page } = await openDevice(admin);
  await openOrgs(page);
  await page.getByRole('button', { name: /^Lincoln/ }).click();
  return { page, member, org };
}

test('a member who is removed with a code replacement cannot rejoin', async ({
  openDevice,
}) => {
  const { page, member, org } = await openSchool(openDevice);

  await pressButton(page, 'Remove Mr. Okafor');
  await page.getByRole('switch').click();
  await pressButton(page, 'Remove');

  await expect(page.getByText('Removed Mr. Okafor')).toBeVisible();
  await expect(joinOrg(member, org)).rejects.toThrow('unknownInviteCode');
});

test('leaving a school returns to a list without it', async ({
  openDevice,
}) => {
  const { page } = await openSchool(openDevice);

  await pressButton(page, 'Group options');
  await pressButton(page, 'Leave group');
  await expect(page.getByText('Leave Lincoln Middle School?')).toBeVisible();
  await pressButton(page, 'Leave group');

  await expect(page.getByText('Share with your colleagues')).toBeVisible();
});
