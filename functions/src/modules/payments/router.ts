import { payoutAccountSchema, saveCardSchema } from '@liftgate/domain/payment-inputs';
import { PERIODS } from '@liftgate/domain/periods';
import { idSchema } from '@liftgate/domain/schemas';
import { languageSchema } from '@liftgate/domain/sign-in';
import { z } from 'zod';

import { createRouter, memberProcedure } from '../../api/trpc';
import { canConfirmPayment, confirmPayment } from './confirm-payment';
import { createStatement } from './create-statement';
import { refundPayment } from './refund-payment';
import { removeCard } from './remove-card';
import { retryCharge } from './retry-charge';
import { saveCard } from './save-card';
import { savePayoutAccount } from './save-payout-account';

const paymentProcedure = memberProcedure.input(z.strictObject({ rideId: idSchema }));

export const paymentsRouter = createRouter({
  getPaymentMode: memberProcedure.query(({ ctx }) => ctx.services.payments.mode),
  saveCard: memberProcedure
    .input(saveCardSchema)
    .mutation(({ ctx, input }) => saveCard(ctx, input)),
  removeCard: memberProcedure.mutation(({ ctx }) => removeCard(ctx)),
  savePayoutAccount: memberProcedure
    .input(payoutAccountSchema)
    .mutation(({ ctx, input }) => savePayoutAccount(ctx, input)),
  retryCharge: paymentProcedure.mutation(({ ctx, input }) => retryCharge(ctx, input)),
  canConfirmPayment: paymentProcedure.query(({ ctx, input }) => canConfirmPayment(ctx, input)),
  confirmPayment: paymentProcedure.mutation(({ ctx, input }) => confirmPayment(ctx, input)),
  refundPayment: paymentProcedure.mutation(({ ctx, input }) => refundPayment(ctx, input)),
  createStatement: memberProcedure
    .input(z.strictObject({ period: z.enum(PERIODS), language: languageSchema }))
    .mutation(({ ctx, input }) => createStatement(ctx, input)),
});
