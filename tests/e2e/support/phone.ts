import type { BrowserContext, Page } from '@playwright/test';

import type { ReadFault } from '../../../dev/fakes/app/faulty-document-store';
import { getDevServices } from '../../../dev/functions/dev-services';
import { getStackSettings } from '../../../dev/functions/stack-settings';
import type {} from '../../../dev/preview/services/stoppable-document-store';

/** An offline page never receives the emulator's confirmation. */
const STOP_LISTENERS_TIMEOUT_MS = 2000;

export interface PhoneOptions {
  /** A deep link's path, such as `wallet` or `rides/<id>`. */
  path?: string;
  locale?: string;
  isPanelVisible?: boolean;
  readFault?: ReadFault;
  /** Matches the console warnings that the test provokes on this phone. */
  expectedWarning?: RegExp;
}

/** Launches the preview in `context`, signed in as `person` unless that is `null`. */
export async function launchApp(
  context: BrowserContext,
  person: { id: string } | null,
  { path = '', isPanelVisible = false, readFault }: PhoneOptions,
): Promise<Page> {
  const { ports } = getStackSettings();
  await context.addInitScript(
    (options) => {
      if (location.hostname !== 'localhost') return;
      // A reload is a restart of the phone, which must restore its own session.
      const isRestart = sessionStorage.getItem('hasLaunched') !== null;
      sessionStorage.setItem('hasLaunched', 'true');
      globalThis.liftgateLaunchOptions = isRestart ? { ...options, signInToken: null } : options;
    },
    {
      host: '127.0.0.1',
      authPort: ports.auth,
      firestorePort: ports.firestore,
      functionsPort: ports.functions,
      signInToken: person && (await getDevServices().auth.createCustomToken(person.id)),
      isPanelVisible,
      readFault,
    },
  );
  const page = await context.newPage();
  await page.goto(`http://localhost:${ports.preview}/${path}`);
  return page;
}

/** Opens a deep link in the running app, which is much faster than launching it again. */
export async function openLink(page: Page, path: string): Promise<void> {
  await page.evaluate((linkPath) => {
    history.pushState(null, '', `/${linkPath}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Call it before a page closes or reloads, or its listeners slow every later write. */
export async function stopListeners(
  page: Page,
  timeoutMs = STOP_LISTENERS_TIMEOUT_MS,
): Promise<void> {
  await page.evaluate(
    (delayMs) =>
      Promise.race([
        globalThis.liftgateStopListeners?.(),
        new Promise((resolve) => setTimeout(resolve, delayMs)),
      ]),
    timeoutMs,
  );
}

export async function closePhone(context: BrowserContext, timeoutMs?: number): Promise<void> {
  await Promise.all(context.pages().map((page) => stopListeners(page, timeoutMs)));
  await context.close();
}
