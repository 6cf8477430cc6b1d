import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { RELEASE_ENV } from '../../scripts/release-env';
import { startDevBackend } from './backend';
import { createRunDirectory, LOOPBACK_HOST } from './emulators';
import { runScript } from './lifecycle';
import { resolveFromRoot } from './paths';
import { findFreePorts } from './ports';
import { findChromium, requireEmulatorPrerequisites } from './prerequisites';
import { runQuietly, runVisibly } from './processes';

/** Tests a minified, tree-shaken build. The default is a development build, in which React warns. */
const RELEASE_FLAG = '--release';
const FUNCTION_WORKER_COUNT = 2;

async function servePreview(outputDirectory: string, port: number, isRelease: boolean) {
  await runQuietly({
    file: 'expo',
    args: [
      'export',
      '-p',
      'web',
      '--output-dir',
      outputDirectory,
      ...(isRelease ? [] : ['--dev', '--no-minify']),
    ],
    cwd: resolveFromRoot('dev/preview'),
    env: { ...(isRelease && RELEASE_ENV), EXPO_OFFLINE: '1' },
  });
  createServer(sirv(outputDirectory, { single: true })).listen(port, LOOPBACK_HOST);
}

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
