import { zodResolver } from '@hookform/resolvers/zod';
import { createPhoneSchema } from '@liftgate/domain/community-inputs';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { personalDetailsSchema } from '@liftgate/domain/profile';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useMembership } from '../../contexts/session-context';
import { useDiscardGuard } from '../use-discard-guard';

export function useDetailsForm() {
  const { t } = useTranslation('profile');
  const { name, phone, community } = useMembership();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      personalDetailsSchema.extend({ phone: createPhoneSchema(community.countryCode) }),
    ),
    defaultValues: { name, phone: formatPhoneNumber(phone) },
  });
  const { closeForm } = useDiscardGuard(formState.isDirty);
  const update = useMutation(useApi().accounts.updateDetails.mutationOptions());

  const submitForm = handleSubmit((details) =>
    update.mutate(details, { onSuccess: () => closeForm(t('details.saved')) }),
  );

  return {
    control,
    setFocus,
    error: update.error,
    isSaving: update.isPending,
    saveDetails: () => void submitForm(),
  };
}
