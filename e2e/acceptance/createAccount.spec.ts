import { expect, generateCredentials, test } from '../harness';
import { createAccountInApp } from '../support/accounts';

test('acceptance check 1: a new teacher sees "Create your first class"', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await createAccountInApp(page, 'I’m a teacher', generateCredentials());

  await expect(page.getByText('Create your first class')).toBeVisible();
});
