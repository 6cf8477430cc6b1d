import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeRequestSchema } from '@liftgate/domain/sign-in';
import { useForm } from 'react-hook-form';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useRequestSignInCode } from './use-request-sign-in-code';

export function useEmailForm() {
  const navigation = useAppNavigation();
  const request = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInCodeRequestSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  });

  return {
    control,
    submitForm: () => void submitForm(),
    isSending: request.isPending,
    error: request.error,
  };
}
