import { LOOPBACK_HOST } from './emulators';
import { resolveFromRoot } from './paths';
import { DEV_PORTS } from './ports';
import { startServer } from './processes';

export const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;

const PROBLEM_PATTERN = /ERROR|Error:|Bundling failed|Unable to resolve/;

function startBundler(workspace: string, port: number, lanAddress: string | null): Promise<void> {
  const host = lanAddress ?? LOOPBACK_HOST;
  return startServer(
    {
      file: 'expo',
      args: ['start', '--port', String(port), lanAddress ? '--lan' : '--localhost'],
      cwd: resolveFromRoot('dev', workspace),
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_HOST: host },
    },
    {
      readyPattern: /Waiting on /,
      onLine: (line) => PROBLEM_PATTERN.test(line) && console.error(`[${workspace}] ${line}`),
    },
  );
}

export function startPhoneBundler(lanAddress: string | null): Promise<void> {
  return startBundler('phone', DEV_PORTS.phoneBundler, lanAddress);
}

/** Resolves once the first bundle is built, so that the page opens at once. */
export async function startPreview(): Promise<void> {
  await startBundler('preview', DEV_PORTS.preview, null);
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} loads no bundle.`);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to bundle: ${body.slice(0, 1000)}`);
}
