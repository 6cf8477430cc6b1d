import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import type { PaymentMode } from '@liftgate/domain/documents/payment';

export interface DevOptions {
  /** This computer's address on the local network, or `null` to listen on loopback only. */
  lanAddress: string | null;
  shouldSeed: boolean;
  paymentMode: PaymentMode;
}

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (!address) throw new Error('--lan needs a network connection with an IPv4 address.');
  return address;
}

export function parseDevOptions(args: string[]): DevOptions {
  const { lan, empty, payments } = parseArgs({
    args,
    options: {
      lan: { type: 'boolean' },
      empty: { type: 'boolean' },
      payments: { type: 'string', default: 'card' },
    },
  }).values;
  if (payments !== 'card' && payments !== 'direct') {
    throw new Error(`--payments must be card or direct, not ${payments}.`);
  }
  return { lanAddress: lan ? findLanAddress() : null, shouldSeed: !empty, paymentMode: payments };
}
