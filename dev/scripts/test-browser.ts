import path from 'node:path';

import { startDevBackend } from './backend';
import { createRunDirectory, TEST_JAVA_OPTIONS } from './emulators';
import { runScript } from './lifecycle';
import { findFreePorts } from './ports';
import { findChromium, requireEmulatorPrerequisites } from './prerequisites';
import { runVisibly } from './processes';
import { servePreview } from './serve-preview';

/** Tests a minified, tree-shaken build. The default is a development build, in which React warns. */
const RELEASE_FLAG = '--release';
const FUNCTION_WORKER_COUNT = 2;

await runScript(async () => {
  requireEmulatorPrerequisites();
  findChromium();
  const args = process.argv.slice(2);
  const runDirectory = await createRunDirectory();
  const ports = await findFreePorts();

  console.log('Exporting the preview and starting the emulators…');
  await Promise.all([
    servePreview(path.join(runDirectory, 'preview'), ports.preview, args.includes(RELEASE_FLAG)),
    startDevBackend({
      runDirectory,
      ports,
      maxWorkerCount: FUNCTION_WORKER_COUNT,
      javaOptions: TEST_JAVA_OPTIONS,
      shouldWatch: false,
    }),
  ]);
  console.log(`Ready after ${Math.round(process.uptime())} s.`);

  return runVisibly({
    file: 'playwright',
    args: ['test', ...args.filter((arg) => arg !== RELEASE_FLAG)],
    // The fixtures import the server, whose imports Playwright's own loader cannot all resolve.
    env: { NODE_OPTIONS: '--import tsx' },
  });
});
