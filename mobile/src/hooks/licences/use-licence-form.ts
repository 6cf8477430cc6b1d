import { zodResolver } from '@hookform/resolvers/zod';
import { licenceSubmissionSchema } from '@liftgate/domain/driver-licence';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../contexts/api-context';
import { useDocumentField } from '../documents/use-document-field';
import { useDiscardGuard } from '../use-discard-guard';

export function useLicenceForm() {
  const { t } = useTranslation('licence');
  const form = useForm({
    resolver: zodResolver(licenceSubmissionSchema),
    defaultValues: { documentId: '', expiryDate: '' },
  });

  const { document, uploader, removeDocument } = useDocumentField(null, (documentId) => {
    form.setValue('documentId', documentId, { shouldDirty: true });
    form.clearErrors('documentId');
  });
  const { closeForm } = useDiscardGuard(form.formState.isDirty || uploader.upload !== null);
  const mutation = useMutation(useApi().licences.submitLicence.mutationOptions());

  const submitForm = form.handleSubmit((input) =>
    mutation.mutate(input, { onSuccess: () => closeForm(t('form.sent')) }),
  );

  return {
    form,
    document,
    uploader,
    removeDocument,
    submitForm: () => void submitForm(),
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
