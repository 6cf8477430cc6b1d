import { zodResolver } from '@hookform/resolvers/zod';
import { payoutFormSchema } from '@liftgate/domain/payment-inputs';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useMembership } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';
import type { PaymentSettings } from './use-payment-settings';

export function usePayoutForm({ mode, payoutAccount }: PaymentSettings) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const { name } = useMembership();

  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(payoutFormSchema),
    defaultValues: {
      holderName: name,
      accountDetails: '',
      ...payoutAccount,
      method: mode === 'direct' && payoutAccount ? payoutAccount.method : 'bank',
    },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation(
    api.payments.savePayoutAccount.mutationOptions(),
  );

  return {
    control,
    setFocus,
    method: useWatch({ control, name: 'method' }),
    submitForm: handleSubmit((values) =>
      mutate(values, { onSuccess: () => closeForm(t('payout.saved')) }),
    ),
    isPending,
    error,
  };
}
