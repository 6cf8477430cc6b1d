import path from 'node:path';

import { getBundleOptions, writePackageManifest } from '@liftgate/functions/scripts/build-bundle';
import { context } from 'esbuild';

import { resetDevState } from '../functions/dev-state';
import { clearInbox, type Email, storeEmail } from '../functions/inbox';
import type { StackSettings } from '../functions/stack-settings';
import { type EmulatorOptions, getEmulatorEnv, startEmulators } from './emulators';
import { addCleanupTask } from './lifecycle';
import { resolveFromRoot } from './paths';
import type { Ports } from './ports';
import { startSmtpInbox } from './smtp-inbox';

/** Bundles the dev entry, and again whenever its source changes if `shouldWatch` is set. */
async function buildDevFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  await writePackageManifest(outputDirectory);
  const builder = await context(
    getBundleOptions(resolveFromRoot('dev/functions/index.ts'), outputDirectory),
  );
  addCleanupTask(() => builder.dispose());
  await builder.rebuild();
  if (shouldWatch) await builder.watch();
}

/** Points this process and its children at the stack, whose inbox starts empty. */
export function publishStackSettings(runDirectory: string, ports: Ports): void {
  const regionDirectory = resolveFromRoot('functions/region');
  const settings: StackSettings = { runDirectory, regionDirectory, ports };
  Object.assign(process.env, getEmulatorEnv(ports), { LIFTGATE_STACK: JSON.stringify(settings) });
  clearInbox();
}

/** Starts the inbox, and the emulators on the dev entry. */
export async function startDevBackend(
  options: EmulatorOptions & { shouldWatch: boolean; onEmail?: (email: Email) => void },
): Promise<void> {
  const { runDirectory, ports } = options;
  publishStackSettings(runDirectory, ports);
  resetDevState();

  await startSmtpInbox(ports.smtp, (email) => {
    storeEmail(email);
    options.onEmail?.(email);
  });
  await buildDevFunctions(path.join(runDirectory, 'functions'), options.shouldWatch);
  await startEmulators(options);
}
