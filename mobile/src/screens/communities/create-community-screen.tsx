import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '../../components/communities/currency-field';
import { GateAreaField } from '../../components/communities/gate-area-field';
import { ResidentFields } from '../../components/communities/resident-fields';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { FormTextField } from '../../components/shared/form-text-field';
import { SectionHeading } from '../../components/shared/section-heading';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { useCreateCommunityForm } from '../../hooks/communities/use-create-community-form';
import type { ScreenProps } from '../../navigation/types';

export function CreateCommunityScreen({ route }: ScreenProps<'CreateCommunity'>) {
  const { t } = useTranslation('communities');
  const { form, gate, currency, chooseGate, submitForm, isSubmitting, error } =
    useCreateCommunityForm(route.params?.currency);
  const { errors } = form.formState;

  return (
    <FormScreen
      title={t('choice.create')}
      footer={
        <FormFooter
          label={t('create.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
          fieldErrors={errors}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="communityName"
        label={t('create.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="radiusKm"
        render={({ field }) => (
          <GateAreaField
            gate={gate}
            radiusKm={field.value}
            hasError={errors.gate !== undefined}
            onChooseGate={chooseGate}
            onChangeRadius={field.onChange}
          />
        )}
      />
      <CurrencyField currency={currency} hasError={errors.currency !== undefined} />
      <Stack gap="none">
        <SectionHeading title={t('create.aboutYou')} />
        <Text color="textSecondary">{t('create.aboutYouMessage')}</Text>
      </Stack>
      <FormProvider {...form}>
        <ResidentFields />
      </FormProvider>
    </FormScreen>
  );
}
