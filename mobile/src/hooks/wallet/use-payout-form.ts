import { zodResolver } from '@hookform/resolvers/zod';
import { payoutFormSchema } from '@liftgate/domain/payment-inputs';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useMembership } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDiscardGuard } from '../use-discard-guard';
import type { PaymentSettings } from './use-payment-settings';

export function usePayoutForm({ mode, payoutAccount }: PaymentSettings) {
  const { t } = useTranslation('wallet');
  const api = useApi();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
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
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation(
    api.payments.savePayoutAccount.mutationOptions(),
  );

  function closeForm() {
    showToast(t('payout.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return {
    control,
    setFocus,
    method: useWatch({ control, name: 'method' }),
    submit: handleSubmit((values) => mutate(values, { onSuccess: closeForm })),
    isPending,
    error,
  };
}
