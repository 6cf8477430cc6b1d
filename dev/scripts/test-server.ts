import { randomBytes } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFunctions } from '@liftgate/functions/scripts/build-package';

import { storeEmail } from '../functions/inbox';
import { publishStackSettings } from './backend';
import { createRunDirectory, startEmulators, TEST_JAVA_OPTIONS } from './emulators';
import { runScript } from './lifecycle';
import { findFreePorts } from './ports';
import { requireEmulatorPrerequisites } from './prerequisites';
import { runVisibly } from './processes';
import { startSmtpInbox } from './smtp-inbox';

/** Builds the package that is deployed, and configures it as an operator would. */
async function prepareProductionFunctions(outputDirectory: string, smtpPort: number) {
  await buildFunctions(outputDirectory);
  await writeFile(
    path.join(outputDirectory, '.env'),
    'CLOUD_REGION=us-central1\nMAIL_FROM=hello@example.com\nSUPPORT_EMAIL=support@example.com\n',
  );
  // Production requires TLS, and the local inbox's certificate is self-signed.
  const smtpUrl = `smtp://127.0.0.1:${smtpPort}?tls.rejectUnauthorized=false`;
  await writeFile(
    path.join(outputDirectory, '.secret.local'),
    `SIGNING_SECRET=${randomBytes(32).toString('hex')}\nSMTP_URL=${smtpUrl}\n`,
  );
}

await runScript(async () => {
  requireEmulatorPrerequisites();
  const runDirectory = await createRunDirectory();
  const ports = await findFreePorts();
  publishStackSettings(runDirectory, ports);

  console.log('Starting the emulators…');
  await startSmtpInbox(ports.smtp, storeEmail, { offersTls: true });
  await prepareProductionFunctions(path.join(runDirectory, 'functions'), ports.smtp);
  await startEmulators({
    runDirectory,
    ports,
    maxWorkerCount: 1,
    javaOptions: TEST_JAVA_OPTIONS,
    onLine: (line) => appendFileSync(path.join(runDirectory, 'emulators.log'), `${line}\n`),
  });
  return runVisibly({ file: 'vitest', args: ['run', ...process.argv.slice(2)] });
});
