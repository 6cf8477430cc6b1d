type CleanupTask = () => unknown;

const INTERRUPTED_EXIT_CODE = 130;

const cleanupTasks: CleanupTask[] = [];
let pendingExit: Promise<never> | null = null;

/** Registers a task to run when the script ends for any reason. Tasks run last in, first out. */
export function addCleanupTask(task: CleanupTask): void {
  cleanupTasks.push(task);
}

export function isExiting(): boolean {
  return pendingExit !== null;
}

async function cleanUpAndExit(exitCode: number): Promise<never> {
  for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) {
    await Promise.resolve().then(task).catch(console.error);
  }
  process.exit(exitCode);
}

function exitScript(exitCode: number): Promise<never> {
  pendingExit ??= cleanUpAndExit(exitCode);
  return pendingExit;
}

/** Prints the error's message, without a stack trace, and stops everything the script started. */
export function failScript(error: unknown): Promise<never> {
  if (!isExiting()) console.error(error instanceof Error ? error.message : error);
  return exitScript(1);
}

/** Runs `main`, then the cleanup tasks, and exits with the code that `main` returns. */
export async function runScript(main: () => Promise<number>): Promise<never> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(INTERRUPTED_EXIT_CODE));
  }
  process.on('uncaughtException', (error) => void failScript(error));
  return main().then(exitScript, failScript);
}
