import { mkdir, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@liftgate/domain/time';
import { createTRPCClient, httpLink } from '@trpc/client';

import { runAutopilot } from '../functions/autopilot';
import type { DevRouter } from '../functions/dev-router';
import { updateDevState } from '../functions/dev-state';
import { getFunctionUrl } from '../functions/project';
import { seedCommunity } from '../seed/seed';
import { TEST_LOGINS } from '../seed/test-logins';
import { startDevBackend } from './backend';
import { PREVIEW_URL, startPhoneBundler, startPreview } from './bundlers';
import { type DevOptions, parseDevOptions } from './dev-options';
import { LOOPBACK_HOST } from './emulators';
import { isExiting, runScript } from './lifecycle';
import { resolveFromRoot } from './paths';
import { DEV_PORTS, requireFreePorts } from './ports';
import { requireEmulatorPrerequisites } from './prerequisites';

// Not under .tmp: the Functions emulator does not watch a path with a dot directory in it.
const RUN_DIRECTORY = resolveFromRoot('dev/functions/dist');
const FUNCTION_WORKER_COUNT = 3;
const AUTOPILOT_INTERVAL_MS = 2 * SECOND_MS;

function printProgress(message: string): void {
  console.log(`${String(Math.round(process.uptime())).padStart(4)} s  ${message}`);
}

/** Starts the API's worker processes, which take over a second each, before the first tap. */
async function warmUpApi(): Promise<void> {
  const url = getFunctionUrl(LOOPBACK_HOST, DEV_PORTS.functions, 'handleApiRequest');
  await Promise.all(Array.from({ length: FUNCTION_WORKER_COUNT }, () => fetch(url)));
}

/** Returns the invite code of the sample community. */
async function seedSampleCommunity(): Promise<string> {
  printProgress('Seeding Linden Park…');
  return (await seedCommunity()).community.inviteCode;
}

async function startBackend(options: DevOptions): Promise<string | null> {
  await rm(RUN_DIRECTORY, { recursive: true, force: true });
  await mkdir(RUN_DIRECTORY);
  await startDevBackend({
    runDirectory: RUN_DIRECTORY,
    ports: DEV_PORTS,
    host: options.lanAddress ? '0.0.0.0' : LOOPBACK_HOST,
    maxWorkerCount: FUNCTION_WORKER_COUNT,
    shouldWatch: true,
    onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  });
  printProgress('The emulators are running.');
  updateDevState({ paymentMode: options.paymentMode });
  const [inviteCode] = await Promise.all([
    options.shouldSeed ? seedSampleCommunity() : null,
    warmUpApi(),
  ]);
  return inviteCode;
}

function printInstructions({ lanAddress }: DevOptions, inviteCode: string | null): void {
  const phoneHint = lanAddress ? '' : ' (add -- --lan to reach it from a real phone)';
  console.log(`\nLiftgate is ready: ${PREVIEW_URL}`);
  console.log(
    `Phone bundler: http://${lanAddress ?? 'localhost'}:${DEV_PORTS.phoneBundler}${phoneHint}\n`,
  );
  if (inviteCode) {
    console.log('Test logins, one tap each in the dev panel:');
    for (const { email, role } of Object.values(TEST_LOGINS)) {
      console.log(`  ${email.padEnd(20)}${role}`);
    }
    console.log(`Invite code: ${inviteCode}`);
  }
  console.log('Any email signs in; its code appears here and in the dev panel.');
  console.log('Press Ctrl-C to stop.\n');
}

async function repeatForever(task: () => Promise<unknown>, intervalMs: number): Promise<never> {
  for (;;) {
    await task().catch((error) => isExiting() || console.error(String(error)));
    await sleep(intervalMs);
  }
}

await runScript(async () => {
  const options = parseDevOptions(process.argv.slice(2));
  requireEmulatorPrerequisites();
  await requireFreePorts(DEV_PORTS);

  printProgress('Starting the emulators and the bundlers…');
  const [inviteCode] = await Promise.all([
    startBackend(options),
    startPreview().then(() => printProgress('The preview is bundled.')),
    startPhoneBundler(options.lanAddress),
  ]);
  printInstructions(options, inviteCode);

  const url = getFunctionUrl(LOOPBACK_HOST, DEV_PORTS.functions, 'handleDevRequest');
  const devApi = createTRPCClient<DevRouter>({ links: [httpLink({ url })] });
  return Promise.race([
    repeatForever(() => devApi.runJobs.mutate(), MINUTE_MS),
    repeatForever(runAutopilot, AUTOPILOT_INTERVAL_MS),
  ]);
});
