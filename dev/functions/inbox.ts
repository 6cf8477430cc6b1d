import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';

import { getRunFilePath } from './stack-settings';

export interface Email {
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

const INBOX_FILE = 'inbox.jsonl';

export function clearInbox(): void {
  writeFileSync(getRunFilePath(INBOX_FILE), '');
}

export function storeEmail(email: Email): void {
  appendFileSync(getRunFilePath(INBOX_FILE), `${JSON.stringify(email)}\n`);
}

/** Returns the received emails, newest first. */
export function listEmails(): Email[] {
  const lines = readFileSync(getRunFilePath(INBOX_FILE), 'utf8').split('\n');
  return lines
    .slice(0, -1)
    .map((line): Email => JSON.parse(line))
    .reverse();
}
