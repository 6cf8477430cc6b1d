import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PaymentSettings } from '../../hooks/wallet/use-payment-settings';
import { usePayoutForm } from '../../hooks/wallet/use-payout-form';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { Notice } from '../shared/notice';
import { RadioOptions } from '../shared/radio-options';
import { Text } from '../shared/text';

const METHODS = [
  { value: 'bank', icon: 'business-outline' },
  { value: 'cash', icon: 'cash-outline' },
] as const;

export function PayoutForm({ settings }: { settings: PaymentSettings }) {
  const { t } = useTranslation('wallet');
  const { control, setFocus, method, submitForm, isPending, error } = usePayoutForm(settings);
  const { mode } = settings;

  const footer = (
    <FormFooter
      label={t('payout.save')}
      onPress={() => void submitForm()}
      isLoading={isPending}
      error={error}
    />
  );

  return (
    <FormScreen title={t('payout.title')} footer={footer}>
      <Text color="textSecondary">{t(`payout.${mode}.intro`)}</Text>
      {mode === 'direct' && (
        <Controller
          control={control}
          name="method"
          render={({ field }) => (
            <RadioOptions
              label={t('payout.method')}
              options={METHODS.map(({ value, icon }) => ({
                value,
                icon,
                label: t(`payout.methods.${value}.label`),
                description: t(`payout.methods.${value}.description`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {method === 'bank' && (
        <>
          <FormTextField
            control={control}
            name="holderName"
            label={t('payout.holderName')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('accountDetails')}
          />
          <FormTextField
            control={control}
            name="accountDetails"
            label={t('payout.accountDetails')}
            hint={t('payout.accountDetailsHint')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Notice icon="lock-closed-outline" message={t(`payout.${mode}.privacy`)} />
        </>
      )}
    </FormScreen>
  );
}
