import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { resetDevState } from '../../../dev/functions/dev-state';
import { PROJECT_ID } from '../../../dev/functions/project';
import { createCommunity } from '../../../dev/seed/builders/communities';
import { createQueryRecorder } from '../../indexes/query-recorder';
import { recordAppQueries } from '../../indexes/record-queries';
import { clearFirestore } from '../../support/clear-firestore';
import { collectConsoleProblems } from './console-problems';
import { closePhone, launchApp, type PhoneOptions } from './phone';

interface Fixtures {
  /** Resets Firestore, the clock, the routing service and the payment mode before every test. */
  devState: void;
  /** A new Linden Park, whose only member is its admin. */
  community: Awaited<ReturnType<typeof createCommunity>>;
  /** Opens a separate phone. A console problem or a query without its index fails the test. */
  openPhone(person: { id: string } | null, options?: PhoneOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  devState: [
    async ({}, provide) => {
      resetDevState();
      // The emulator keeps a reloaded page's listeners and reruns them until the rules refuse them.
      await clearFirestore(PROJECT_ID);
      await provide();
    },
    { auto: true },
  ],

  community: async ({}, provide) => provide(await createCommunity()),

  async openPhone({ browser, locale }, provide) {
    const recorder = createQueryRecorder();
    const phones: { context: BrowserContext; problems: string[] }[] = [];

    await provide(async (person, options = {}) => {
      const context = await browser.newContext({ locale: options.locale ?? locale });
      phones.push({ context, problems: collectConsoleProblems(context, options.expectedWarning) });
      recordAppQueries(recorder, context);
      return launchApp(context, person, options);
    });

    const consoleProblems = [...new Set(phones.flatMap(({ problems }) => problems))];
    await Promise.all(phones.map(({ context }) => closePhone(context)));
    expect.soft(consoleProblems, 'console errors and warnings').toEqual([]);
    recorder.assertQueriesAreIndexed();
  },
});

export { expect };
