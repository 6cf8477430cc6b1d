import { collectConsoleProblems } from './support/console-problems';
import { expect, test } from './support/fixtures';

for (const level of ['error', 'warn']) {
  test(`reports a call of console.${level}`, async ({ context, page }) => {
    const problems = collectConsoleProblems(context);

    await page.evaluate((method) => console[method]('Unexpected message'), level);

    await expect.poll(() => problems).toEqual(['Unexpected message']);
  });
}
