import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ID } from '../functions/project';
import { addCleanupTask } from './lifecycle';
import { resolveFromRoot } from './paths';
import type { Ports } from './ports';
import { startServer } from './processes';

export const LOOPBACK_HOST = '127.0.0.1';

// The functions' structured errors and warnings, and the CLI's reports on rules and crashed workers.
const PROBLEM_PATTERN = /"severity":"(ERROR|WARNING)"|firestore\.rules:\d|Error:/;

// In a test run, the JVM's optimising compiler and concurrent garbage collector cost more CPU time
// than they save.
export const TEST_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

export interface EmulatorOptions {
  /** Holds the package to serve in `functions/`, and receives the Firebase config and the logs. */
  runDirectory: string;
  ports: Ports;
  host?: string;
  /** How many requests the Functions emulator serves at once, each in its own process. */
  maxWorkerCount: number;
  /** For the Firestore emulator's JVM. */
  javaOptions?: string;
  onLine?: (line: string) => void;
}

/** Creates a directory for one test run, inside the repository so that node_modules resolves. */
export async function createRunDirectory(): Promise<string> {
  await mkdir(resolveFromRoot('.tmp'), { recursive: true });
  const runDirectory = await mkdtemp(resolveFromRoot('.tmp', 'run-'));
  addCleanupTask(() => rm(runDirectory, { recursive: true, force: true }));
  return runDirectory;
}

/** The variables that point the Firebase Admin SDK at the emulators. */
export function getEmulatorEnv(ports: Ports): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Google's auth library otherwise probes for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}

function printProblem(line: string): void {
  if (PROBLEM_PATTERN.test(line)) console.error(line);
}

function createFirebaseConfig({ ports, host = LOOPBACK_HOST }: EmulatorOptions) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      // Each server test uses its own project id.
      singleProjectMode: false,
      ui: { enabled: false },
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { runDirectory, maxWorkerCount, javaOptions, onLine = printProblem } = options;
  const config = JSON.stringify(createFirebaseConfig(options), null, 2);
  await writeFile(path.join(runDirectory, 'firebase.json'), config);
  // The CLI refuses paths outside the directory of its config file.
  await symlink(resolveFromRoot('firestore.rules'), path.join(runDirectory, 'firestore.rules'));

  await startServer(
    {
      file: 'firebase',
      args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
      cwd: runDirectory,
      env: {
        FUNCTIONS_EMULATOR_PARALLEL: String(maxWorkerCount),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        ...(javaOptions && { JAVA_TOOL_OPTIONS: javaOptions }),
        METADATA_SERVER_DETECTION: 'none',
      },
    },
    {
      readyPattern: /All emulators ready/,
      failurePattern: /Failed to load function definition/,
      onLine,
    },
  );
}
