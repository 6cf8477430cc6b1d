import {
  ERROR_CODES,
  type ErrorDetails,
  type ErrorReason,
} from '@liftgate/domain/error-reasons/error-reason';
import { TRPCError } from '@trpc/server';

/** A refusal that the app can explain. `details` is sent to the caller and logged. */
export class ProcedureError extends TRPCError {
  constructor(
    readonly reason: ErrorReason,
    readonly details: ErrorDetails = {},
  ) {
    super({ code: ERROR_CODES[reason], message: `${reason} ${JSON.stringify(details)}` });
  }
}
