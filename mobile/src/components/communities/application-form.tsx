import { DOCUMENT_RETENTION_DAYS, MAX_DOCUMENT_SIZE_MB } from '@liftgate/domain/identity-document';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/session-context';
import { useApplicationForm } from '../../hooks/communities/use-application-form';
import type { CommunityPreview } from '../../hooks/communities/use-community-preview';
import { getValidationMessage } from '../../utils/validation-message';
import { DocumentField } from '../documents/document-field';
import { Checkbox } from '../shared/checkbox';
import { DetailLine } from '../shared/detail-line';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { Notice } from '../shared/notice';
import { SectionHeading } from '../shared/section-heading';
import { Stack } from '../shared/stack';
import { Text } from '../shared/text';
import { ResidentFields } from './resident-fields';
import { RulesCard } from './rules-card';

interface ApplicationFormProps {
  inviteCode: string | null;
  community: CommunityPreview;
}

export function ApplicationForm({ inviteCode, community }: ApplicationFormProps) {
  const { t } = useTranslation('communities');
  const rejectReason = useSession().membership?.rejectReason;
  const { form, document, uploader, removeDocument, submitForm, isSubmitting, error } =
    useApplicationForm(inviteCode, community.countryCode);
  const isUploading = uploader.upload?.status === 'uploading';

  return (
    <FormScreen
      title={t('apply.title')}
      subtitle={community.name}
      footer={
        <FormFooter
          label={t(isUploading ? 'apply.waitingForUpload' : 'apply.submit')}
          isDisabled={isUploading}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
          fieldErrors={form.formState.errors}
        />
      }
    >
      {inviteCode === null && rejectReason ? (
        <Notice tone="warning" title={t('pending.adminReason')} message={rejectReason} />
      ) : null}
      <FormProvider {...form}>
        <ResidentFields />
      </FormProvider>

      <Stack gap="sm">
        <SectionHeading title={t('apply.documentTitle')} />
        <Text color="textSecondary">
          {t('apply.documentMessage', { maxSizeMb: MAX_DOCUMENT_SIZE_MB })}
        </Text>
        <DocumentField
          document={document}
          uploader={uploader}
          error={getValidationMessage(form.formState.errors.documentId?.message)}
          onRemove={removeDocument}
        />
        <DetailLine
          icon="lock-closed-outline"
          text={t('apply.documentPrivacy', { days: DOCUMENT_RETENTION_DAYS })}
        />
      </Stack>

      <Stack gap="sm">
        <SectionHeading title={t('apply.rulesTitle')} />
        <RulesCard rulesText={community.rulesText} />
        <Controller
          control={form.control}
          name="hasAcceptedRules"
          render={({ field, fieldState }) => (
            <Checkbox
              label={t('apply.acceptRules')}
              value={field.value}
              onChange={field.onChange}
              error={getValidationMessage(fieldState.error?.message)}
            />
          )}
        />
      </Stack>
    </FormScreen>
  );
}
