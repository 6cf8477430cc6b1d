import path from 'node:path';

import type { Ports } from '../scripts/ports';

/** The settings that the start script passes to a stack's processes, as JSON in `LIFTGATE_STACK`. */
export interface StackSettings {
  runDirectory: string;
  regionDirectory: string;
  ports: Ports;
}

export function getStackSettings(): StackSettings {
  const settingsJson = process.env.LIFTGATE_STACK;
  if (!settingsJson) {
    throw new Error('LIFTGATE_STACK is not set. Use npm run dev, test:e2e or screenshots.');
  }
  return JSON.parse(settingsJson);
}

/**
 * The Functions emulator runs several worker processes, and the seed and the browser tests call the
 * router in their own. They share state through files in the stack's run directory.
 */
export function getRunFilePath(fileName: string): string {
  return path.join(getStackSettings().runDirectory, fileName);
}
