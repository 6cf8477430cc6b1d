import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(REPOSITORY_ROOT, ...segments);
}
