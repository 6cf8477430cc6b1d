import * as logger from 'firebase-functions/logger';

import { describeError } from '../../services/describe-error';
import type { Services } from '../../services/services';
import { runPaymentTask } from './run-payment-task';

/**
 * Runs the payment task that an operation has just committed, if there is one. It never throws:
 * the operation has succeeded, and `runDuePaymentTasks` repeats a task that fails here.
 */
export async function collectPayment(services: Services, transactionId: string): Promise<void> {
  try {
    await runPaymentTask(services, transactionId);
  } catch (error) {
    logger.error('Payment task failed', { transactionId, error: describeError(error) });
  }
}
