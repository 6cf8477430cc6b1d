import { createServer } from 'node:http';

import sirv from 'sirv';

import { RELEASE_ENV } from '../../scripts/release-env';
import { LOOPBACK_HOST } from './emulators';
import { resolveFromRoot } from './paths';
import { runQuietly } from './processes';

export async function servePreview(outputDirectory: string, port: number, isRelease: boolean) {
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
