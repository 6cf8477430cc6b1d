import { ProcedureError } from '../../api/procedure-error';
import type { PaymentService } from './payment-service';

function refuseCardOperation(): Promise<never> {
  return Promise.reject(new ProcedureError('cardsNotAccepted'));
}

/** For a deployment with no processor. It moves no money, so it never reports that it did. */
export const directPaymentService: PaymentService = {
  mode: 'direct',
  saveCard: refuseCardOperation,
  chargeCard: refuseCardOperation,
  refundCharge: refuseCardOperation,
};
