import type { ResidentInput } from '@liftgate/domain/community-inputs';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../shared/form-text-field';

/** Needs a `FormProvider` whose form has the fields of `residentSchema`. */
export function ResidentFields() {
  const { t } = useTranslation('communities');
  const { control, setFocus } = useFormContext<ResidentInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('resident.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('resident.unit')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('resident.phone')}
        hint={t('resident.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
    </>
  );
}
