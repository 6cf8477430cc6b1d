import { createInterface } from 'node:readline';

import { execa, type Options } from 'execa';

import { addCleanupTask, failScript } from './lifecycle';
import { resolveFromRoot } from './paths';

const REPORTED_LINE_COUNT = 30;

export interface Command {
  file: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

/**
 * Each child gets its own process group, so Ctrl-C reaches it once, through the cleanup task. The
 * Firebase CLI treats a second SIGINT as an order to quit without stopping its emulators.
 */
function spawnProcess({ file, args, cwd, env }: Command, options: Options) {
  const child = execa(file, args, {
    cwd: cwd ?? resolveFromRoot(),
    env,
    detached: true,
    reject: false,
    stdin: 'ignore',
    ...options,
  });
  addCleanupTask(() => {
    child.kill('SIGINT');
    return child;
  });
  return child;
}

/** Runs a command with its output on the terminal, and returns its exit code. */
export async function runVisibly(command: Command): Promise<number> {
  const { exitCode } = await spawnProcess(command, { stdout: 'inherit', stderr: 'inherit' });
  return exitCode ?? 1;
}

/** Runs a command, and shows its output only in the error thrown when it fails. */
export async function runQuietly(command: Command): Promise<void> {
  const { failed, message } = await spawnProcess(command, {});
  if (failed) throw new Error(message);
}

interface ServerOptions {
  readyPattern: RegExp;
  /** Output that means the server is running but unusable. */
  failurePattern?: RegExp;
  onLine: (line: string) => void;
}

/** Resolves once the server prints `readyPattern`. If it exits at any time, the script fails. */
export function startServer(command: Command, options: ServerOptions): Promise<void> {
  const child = spawnProcess(command, { all: true, buffer: false });
  let recentLines: string[] = [];
  const createError = (summary: string) =>
    new Error([`${command.file} ${command.args[0]} ${summary}:`, ...recentLines].join('\n'));

  void child.then(({ exitCode }) => failScript(createError(`exited with code ${exitCode}`)));
  return new Promise((resolve, reject) => {
    if (!child.all) throw createError('has no output stream');
    createInterface({ input: child.all }).on('line', (line) => {
      recentLines = [...recentLines, line].slice(-REPORTED_LINE_COUNT);
      options.onLine(line);
      if (options.failurePattern?.test(line)) reject(createError('failed to start'));
      if (options.readyPattern.test(line)) resolve();
    });
  });
}
