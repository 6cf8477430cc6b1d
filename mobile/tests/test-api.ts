import type { ErrorDetails, ErrorReason } from '@liftgate/domain/error-reasons/error-reason';
import { createTRPCClient, TRPCClientError } from '@trpc/client';
import { observable } from '@trpc/server/observable';

import type { ApiClient } from '../src/services/api-client';

/** Handlers by procedure path, such as `'rides.cancelRide'`. Each receives the input. */
export type ApiHandlers = Record<string, (input) => unknown>;

/** The error that the client reports when the server refuses with `reason`. */
export function createRefusal(reason: ErrorReason, details: ErrorDetails = {}) {
  return TRPCClientError.from({
    error: { code: -32600, message: reason, data: { reason, details } },
  });
}

export function createTestApi(handlers: ApiHandlers): ApiClient {
  async function callHandler(path: string, input: unknown) {
    if (handlers[path]) return handlers[path](input);
    console.error(`The test passed no API handler for "${path}".`);
    throw createRefusal('internal');
  }

  return createTRPCClient({
    links: [
      () =>
        ({ op }) =>
          observable((observer) => {
            callHandler(op.path, op.input).then(
              (data) => {
                observer.next({ result: { data } });
                observer.complete();
              },
              (error) => observer.error(TRPCClientError.from(error)),
            );
          }),
    ],
  });
}
