import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../contexts/services-context';
import { i18n } from '../../locales/i18n';

export function useRequestSignInCode() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      api.auth.requestSignInCode.mutate({ email, language: i18n.language }),
  });
}
