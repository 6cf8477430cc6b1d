import { execa } from 'execa';

import { CommandError } from './command-error';

export async function runOsmium(...commandArguments: string[]): Promise<void> {
  const result = await execa('osmium', commandArguments, { reject: false });
  if (result.code === 'ENOENT') {
    throw new CommandError(
      'osmium was not found on PATH. Install osmium-tool: https://osmcode.org/osmium-tool/',
    );
  }
  if (result.failed) {
    throw new CommandError(
      `osmium ${commandArguments[0]} failed: ${result.stderr || result.shortMessage}`,
    );
  }
}
