import path from 'node:path';

import { CommandError } from './command-error';

const BUNDLED_REGION_DIRECTORY = path.resolve(import.meta.dirname, '../../region');

/** `util.parseArgs` would read a southern latitude, such as `-26.2,28.0`, as an option. */
export function parseArguments(optionName: string, usage: string) {
  const positionals = process.argv
    .slice(2)
    .flatMap((argument) => /^(--[\w-]+)=(.*)$/.exec(argument)?.slice(1) ?? argument);
  const optionIndex = positionals.indexOf(`--${optionName}`);
  const optionValue = optionIndex === -1 ? undefined : positionals.splice(optionIndex, 2)[1];
  const isValueMissing = optionIndex !== -1 && !optionValue;
  if (isValueMissing || positionals.some((argument) => argument.startsWith('--'))) {
    throw new CommandError(usage);
  }
  return { positionals, optionValue };
}

/** npm runs a script in the repository root, and puts the caller's directory in `INIT_CWD`. */
export function resolvePath(relativePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', relativePath);
}

export function resolveRegionDirectory(optionValue: string | undefined): string {
  return optionValue === undefined ? BUNDLED_REGION_DIRECTORY : resolvePath(optionValue);
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
