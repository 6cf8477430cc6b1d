import { randomInt } from 'node:crypto';

/** Returns `length` digits from a cryptographic source, leading zeros included. */
export function generateDigitCode(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
