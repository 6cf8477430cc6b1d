import { zodResolver } from '@hookform/resolvers/zod';
import { applicationSchema, createPhoneSchema } from '@liftgate/domain/community-inputs';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useApi } from '../../contexts/api-context';
import { useSession } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDocumentField } from '../documents/use-document-field';
import { useDiscardGuard } from '../use-discard-guard';
import { useStoredDocument } from './use-stored-document';

/** A rejected applicant starts from what they sent before. */
export function useApplicationForm(inviteCode: string | null, countryCode: string) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { membership } = useSession();
  const rejected = membership?.status === 'rejected' ? membership : null;
  const storedDocument = useStoredDocument(rejected);

  const form = useForm({
    resolver: zodResolver(applicationSchema.extend({ phone: createPhoneSchema(countryCode) })),
    defaultValues: {
      inviteCode,
      name: rejected?.name ?? '',
      unit: rejected?.unit ?? '',
      phone: rejected ? formatPhoneNumber(rejected.phone) : '',
      documentId: storedDocument?.id ?? '',
      hasAcceptedRules: false,
    },
  });

  const { document, uploader, removeDocument } = useDocumentField(storedDocument, (documentId) => {
    form.setValue('documentId', documentId, { shouldDirty: true });
    form.clearErrors('documentId');
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || uploader.upload !== null);
  const mutation = useMutation(api.communities.submitApplication.mutationOptions());

  const submitForm = form.handleSubmit((input) =>
    mutation.mutate(input, {
      // A first application needs no navigation: the new membership replaces the whole stack.
      onSuccess() {
        allowLeaving();
        if (rejected) navigation.popTo('Pending');
      },
    }),
  );

  return {
    form,
    document,
    uploader,
    removeDocument,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
