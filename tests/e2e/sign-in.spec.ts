import { addRider } from '../../dev/seed/builders/communities';
import { expect, test } from './support/fixtures';
import { waitForSignInCode } from './support/inbox';
import { getButton } from './support/locators';
import { pressButton } from './support/user-actions';

test('signs in with an emailed code and stays signed in after a restart', async ({
  community,
  openPhone,
}) => {
  const { email } = await addRider(community);
  const page = await openPhone(null);

  await page.getByLabel('Email', { exact: true }).fill(email.toUpperCase());
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill(await waitForSignInCode(email));
  await expect(getButton(page, 'Where to?')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Maya Okafor')).toBeVisible();
});
