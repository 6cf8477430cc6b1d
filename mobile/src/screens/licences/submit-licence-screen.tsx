import { getLatestExpiryDate } from '@liftgate/domain/driver-licence';
import { DOCUMENT_RETENTION_DAYS, MAX_DOCUMENT_SIZE_MB } from '@liftgate/domain/identity-document';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DocumentField } from '../../components/documents/document-field';
import { DateRow } from '../../components/shared/date-time-rows';
import { DetailLine } from '../../components/shared/detail-line';
import { FieldError } from '../../components/shared/field-error';
import { FormFooter } from '../../components/shared/form-footer';
import { FormScreen } from '../../components/shared/form-screen';
import { ListGroup } from '../../components/shared/list-row';
import { SectionHeading } from '../../components/shared/section-heading';
import { Stack } from '../../components/shared/stack';
import { Text } from '../../components/shared/text';
import { useLicenceForm } from '../../hooks/licences/use-licence-form';
import { useToday } from '../../hooks/use-today';
import { getValidationMessage } from '../../utils/validation-message';

export function SubmitLicenceScreen() {
  const { t } = useTranslation(['licence', 'communities']);
  const today = useToday();
  const { form, document, uploader, removeDocument, submitForm, isSubmitting, error } =
    useLicenceForm();
  const isUploading = uploader.upload?.status === 'uploading';

  return (
    <FormScreen
      title={t('send')}
      footer={
        <FormFooter
          label={isUploading ? t('communities:apply.waitingForUpload') : t('form.submit')}
          isDisabled={isUploading}
          isLoading={isSubmitting}
          onPress={submitForm}
          error={error}
        />
      }
    >
      <Stack gap="sm">
        <SectionHeading title={t('form.documentTitle')} />
        <Text color="textSecondary">
          {t('form.documentMessage', { maxSizeMb: MAX_DOCUMENT_SIZE_MB })}
        </Text>
        <DocumentField
          document={document}
          uploader={uploader}
          error={getValidationMessage(form.formState.errors.documentId?.message)}
          onRemove={removeDocument}
        />
      </Stack>
      <Controller
        control={form.control}
        name="expiryDate"
        render={({ field, fieldState }) => (
          <Stack gap="sm">
            <ListGroup>
              <DateRow
                icon="calendar-outline"
                title={t('expiryDate')}
                placeholder={t('form.chooseDate')}
                value={field.value || null}
                minimum={today}
                maximum={getLatestExpiryDate(today)}
                onChange={field.onChange}
              />
            </ListGroup>
            <FieldError message={getValidationMessage(fieldState.error?.message)} />
          </Stack>
        )}
      />
      <DetailLine
        icon="lock-closed-outline"
        text={t('form.privacy', { days: DOCUMENT_RETENTION_DAYS })}
      />
    </FormScreen>
  );
}
