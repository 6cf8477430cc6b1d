import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema } from '@liftgate/domain/invite-code';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getErrorReason } from '../../utils/error-message';

const joinSchema = z.object({ code: inviteCodeSchema });

export function useJoinForm(linkedCode: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const form = useForm({ resolver: zodResolver(joinSchema), values: { code: linkedCode } });

  // The Apply screen reads the preview from the cache.
  const lookup = useMutation({
    mutationFn: (inviteCode: string) =>
      queryClient.fetchQuery(
        api.communities.getCommunityPreview.queryOptions(
          { inviteCode },
          { staleTime: 0, retry: false, networkMode: 'always' },
        ),
      ),
  });

  const submitForm = form.handleSubmit(({ code }) =>
    lookup.mutate(code, {
      onSuccess: () => navigation.navigate('Apply', { inviteCode: code }),
      onError(error) {
        if (isUnknownCode(error)) form.setError('code', { message: 'inviteCodeUnknown' });
      },
    }),
  );

  return {
    control: form.control,
    submitForm: () => void submitForm(),
    isSubmitting: lookup.isPending,
    error: isUnknownCode(lookup.error) ? null : lookup.error,
  };
}

function isUnknownCode(error: unknown): boolean {
  return getErrorReason(error) === 'inviteCodeUnknown';
}
