import { processDocuments } from '../../jobs/process-documents';
import type { Services } from '../../services/services';
import { runPaymentTask } from './run-payment-task';

/** Covers the automatic retry, and every charge or refund that a timeout or a crash interrupted. */
export function runDuePaymentTasks(services: Services): Promise<void> {
  return processDocuments(
    services.database.collection('paymentTasks').where('dueAt', '<=', services.clock.getTime()),
    (snapshot) => runPaymentTask(services, snapshot.id),
  );
}
