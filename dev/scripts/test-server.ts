import { createRunDirectory, getEmulatorEnv, startEmulators } from './emulators';
import { runScript } from './lifecycle';
import { findFreePorts } from './ports';
import { requireEmulatorPrerequisites } from './prerequisites';
import { runVisibly } from './processes';

await runScript(async () => {
  requireEmulatorPrerequisites();
  const ports = await findFreePorts();
  console.log('Starting the Auth and Firestore emulators…');
  await startEmulators({ runDirectory: await createRunDirectory(), ports });
  return runVisibly({
    file: 'vitest',
    args: ['run', ...process.argv.slice(2)],
    env: getEmulatorEnv(ports),
  });
});
