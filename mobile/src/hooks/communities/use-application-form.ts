import { zodResolver } from '@hookform/resolvers/zod';
import { applicationSchema, createPhoneSchema } from '@liftgate/domain/community-inputs';
import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useApi } from '../../contexts/api-context';
import { useSession } from '../../contexts/session-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDocumentUpload } from '../documents/use-document-upload';
import { useDiscardGuard } from '../use-discard-guard';
import { useStoredDocument } from './use-stored-document';

/** A rejected applicant starts from what they sent before. */
export function useApplicationForm(inviteCode: string | null, countryCode: string) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { membership } = useSession();
  const rejected = membership?.status === 'rejected' ? membership : null;
  const [document, setDocument] = useState(useStoredDocument(rejected));

  const form = useForm({
    resolver: zodResolver(applicationSchema.extend({ phone: createPhoneSchema(countryCode) })),
    defaultValues: {
      inviteCode,
      name: rejected?.name ?? '',
      unit: rejected?.unit ?? '',
      phone: rejected ? formatPhoneNumber(rejected.phone) : '',
      documentId: document?.id ?? '',
      hasAcceptedRules: false,
    },
  });

  function changeDocument(newDocument: IdentityDocumentSummary | null) {
    setDocument(newDocument);
    form.setValue('documentId', newDocument?.id ?? '', { shouldDirty: true });
    form.clearErrors('documentId');
  }

  const uploader = useDocumentUpload(changeDocument);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || uploader.upload !== null);
  const mutation = useMutation(api.communities.submitApplication.mutationOptions());

  const submit = form.handleSubmit((input) =>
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
    removeDocument() {
      uploader.cancelUpload();
      changeDocument(null);
    },
    submit: () => void submit(),
    isSubmitting: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
