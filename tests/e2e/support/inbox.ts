import { expect } from '@playwright/test';

import { listEmails } from '../../../dev/functions/inbox';

/** Waits for a sign-in email to `email`, and returns the code in the newest one. */
export async function waitForSignInCode(email: string): Promise<string> {
  const findCode = () =>
    listEmails()
      .filter(({ to }) => to === email)
      .map(({ subject }) => /\d{6}/.exec(subject)?.[0])
      .find(Boolean);
  await expect.poll(findCode, { message: `sign-in code for ${email}` }).toBeDefined();
  return findCode();
}
