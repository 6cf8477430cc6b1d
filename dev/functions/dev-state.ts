import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { PaymentMode } from '@liftgate/domain/documents/payment';

import { getRunFilePath } from './stack-settings';

export interface DevState {
  /** How far the server's clock is ahead of the real time. */
  clockOffsetMs: number;
  /** `fake` answers every route with 10 km and 20 min, and `failing` with `routeUnavailable`. */
  routing: 'region' | 'fake' | 'failing';
  paymentMode: PaymentMode;
  shouldDeclineNextCharge: boolean;
  /** The user id of each community's sample neighbour, whose rides the autopilot drives. */
  neighbourIds: Record<string, string>;
}

const STATE_FILE = 'state.json';
const INITIAL_STATE: DevState = {
  clockOffsetMs: 0,
  routing: 'region',
  paymentMode: 'card',
  shouldDeclineNextCharge: false,
  neighbourIds: {},
};

export function readDevState(): DevState {
  return JSON.parse(readFileSync(getRunFilePath(STATE_FILE), 'utf8'));
}

/** Writes by an atomic rename, so that another process never reads half a file. */
function writeDevState(state: DevState): void {
  const temporaryPath = getRunFilePath(`${STATE_FILE}.${process.pid}`);
  writeFileSync(temporaryPath, JSON.stringify(state));
  renameSync(temporaryPath, getRunFilePath(STATE_FILE));
}

export function resetDevState(): void {
  writeDevState(INITIAL_STATE);
}

export function updateDevState(changes: Partial<DevState>): void {
  writeDevState({ ...readDevState(), ...changes });
}
