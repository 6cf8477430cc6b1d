import { zodResolver } from '@hookform/resolvers/zod';
import { licenceSubmissionSchema } from '@liftgate/domain/driver-licence';
import type { IdentityDocumentSummary } from '@liftgate/domain/identity-document';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../components/shared/overlay-provider';
import { useApi } from '../../contexts/api-context';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useDocumentUpload } from '../documents/use-document-upload';
import { useDiscardGuard } from '../use-discard-guard';

export function useLicenceForm() {
  const { t } = useTranslation('licence');
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const [document, setDocument] = useState<IdentityDocumentSummary | null>(null);
  const form = useForm({
    resolver: zodResolver(licenceSubmissionSchema),
    defaultValues: { documentId: '', expiryDate: '' },
  });

  function changeDocument(newDocument: IdentityDocumentSummary | null) {
    setDocument(newDocument);
    form.setValue('documentId', newDocument?.id ?? '', { shouldDirty: true });
    form.clearErrors('documentId');
  }

  const uploader = useDocumentUpload(changeDocument);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || uploader.upload !== null);
  const mutation = useMutation(useApi().licences.submitLicence.mutationOptions());

  function closeForm() {
    showToast(t('form.sent'));
    allowLeaving();
    navigation.goBack();
  }

  const submit = form.handleSubmit((input) => mutation.mutate(input, { onSuccess: closeForm }));

  return {
    form,
    document,
    uploader,
    removeDocument() {
      uploader.cancelUpload();
      changeDocument(null);
    },
    submit: () => void submit(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
