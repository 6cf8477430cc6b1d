import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { resetDevState } from '../../../dev/functions/dev-state';
import { createCommunity } from '../../../dev/seed/builders/communities';
import { createQueryRecorder } from '../../indexes/query-recorder';
import { recordAppQueries } from '../../indexes/record-queries';
import { collectConsoleErrors } from './console-errors';
import { launchApp, type PhoneOptions } from './phone';

interface Fixtures {
  /** Resets the clock, the routing service and the payment mode before every test. */
  devState: void;
  /** A new Linden Park, whose only member is its admin. */
  community: Awaited<ReturnType<typeof createCommunity>>;
  /** Opens a separate phone. A console error or a query without its index fails the test. */
  openPhone(person: { id: string } | null, options?: PhoneOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  devState: [
    async ({}, provide) => {
      resetDevState();
      await provide();
    },
    { auto: true },
  ],

  community: async ({}, provide) => provide(await createCommunity()),

  async openPhone({ browser, locale }, provide) {
    const recorder = createQueryRecorder();
    const phones: { context: BrowserContext; errors: string[] }[] = [];

    await provide(async (person, options = {}) => {
      const context = await browser.newContext({ locale: options.locale ?? locale });
      phones.push({ context, errors: collectConsoleErrors(context) });
      recordAppQueries(recorder, context);
      return launchApp(context, person, options);
    });

    const consoleErrors = [...new Set(phones.flatMap(({ errors }) => errors))];
    await Promise.all(phones.map(({ context }) => context.close()));
    expect.soft(consoleErrors, 'console errors').toEqual([]);
    recorder.assertQueriesAreIndexed();
  },
});

export { expect };
