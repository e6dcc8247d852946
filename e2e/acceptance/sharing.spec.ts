import { createTeacher, expect, test, type Account } from '../harness';
import { createTaggedAssessment } from '../support/editor';
import { getField, pressButton, pressTab } from '../support/interactions';
import { createOrgInApp, joinOrgInApp } from '../support/orgs';

const TITLE = 'Lincoln percent check';

function getCard(page) {
  return page.getByRole('button', { name: new RegExp(`^${TITLE}`) });
}

/** Creates the school and shares the assessment with it, both in the app. */
async function shareWithNewSchool(openDevice, owner: Account) {
  const { id } = await createTaggedAssessment(owner, ['First'], {
    title: TITLE,
  });
  const { page } = await openDevice(owner);
  const inviteCode = await createOrgInApp(page, 'School', 'Lincoln Middle');
  await pressTab(page, 'Library');
  await getCard(page).click();
  await page.getByRole('switch', { name: /^Share/ }).click();
  await page.getByRole('radio', { name: /^Lincoln Middle/ }).click();
  await pressButton(page, 'Share');
  const getOriginal = () => owner.api.get(`/assessments/${id}`);
  await expect.poll(getOriginal).toMatchObject({ shareScope: 'school' });
  return { inviteCode, getOriginal };
}

test("acceptance check 9: editing a copy leaves the colleague's original unchanged", async ({
  openDevice,
}) => {
  const teacherB = await createTeacher('Teacher B');
  const { inviteCode, getOriginal } = await shareWithNewSchool(
    openDevice,
    await createTeacher('Teacher A'),
  );
  const original = await getOriginal();
  const { page } = await openDevice(teacherB);
  await joinOrgInApp(page, inviteCode);

  await pressTab(page, 'Shared');
  await getCard(page).click();
  await pressButton(page, 'Copy to my library');
  await pressButton(page, 'Edit my copy');
  await getField(page, 'Title').fill('My own version');

  await expect
    .poll(() => teacherB.api.get('/assessments'))
    .toMatchObject({
      items: [{ title: 'My own version', sourceAssessmentId: original.id }],
    });
  expect(await getOriginal()).toEqual(original);
});

test('acceptance check 10: a teacher in another district does not see a school assessment', async ({
  openDevice,
}) => {
  await shareWithNewSchool(openDevice, await createTeacher('Teacher A'));
  const teacherC = await createTeacher('Teacher C');
  // A visible assessment with a similar title shows when the list has loaded.
  await createTaggedAssessment(await createTeacher(), ['First'], {
    title: `Public ${TITLE}`,
    shareScope: 'public',
  });
  const { page } = await openDevice(teacherC);
  await createOrgInApp(page, 'District', 'Hillside Unified');

  await pressTab(page, 'Shared');

  await expect(page.getByText(`Public ${TITLE}`).first()).toBeVisible();
  await expect(getCard(page)).toHaveCount(0);
});
