import path from 'node:path';

import { getBundleOptions, writePackageManifest } from '@liftgate/functions/scripts/build-bundle';
import { context } from 'esbuild';

import { resetDevState } from '../functions/dev-state';
import { clearInbox, type Email, storeEmail } from '../functions/inbox';
import type { StackSettings } from '../functions/stack-settings';
import { type EmulatorOptions, getEmulatorEnv, startEmulators } from './emulators';
import { addCleanupTask } from './lifecycle';
import { resolveFromRoot } from './paths';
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

/** Starts the inbox and the emulators, and points this process and its children at them. */
export async function startDevBackend(
  options: EmulatorOptions & { shouldWatch: boolean; onEmail?: (email: Email) => void },
): Promise<void> {
  const { runDirectory, ports } = options;
  const settings: StackSettings = {
    runDirectory,
    ports,
    regionDirectory: resolveFromRoot('functions/region'),
  };
  Object.assign(process.env, getEmulatorEnv(ports), { LIFTGATE_STACK: JSON.stringify(settings) });
  resetDevState();
  clearInbox();

  await startSmtpInbox(ports.smtp, (email) => {
    storeEmail(email);
    options.onEmail?.(email);
  });
  await buildDevFunctions(path.join(runDirectory, 'functions'), options.shouldWatch);
  await startEmulators(options);
}
