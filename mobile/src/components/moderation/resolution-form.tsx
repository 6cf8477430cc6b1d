import { listReportOutcomes, MAX_REPORT_TEXT_LENGTH } from '@liftgate/domain/reports';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/data/use-live-document';
import { useResolutionForm } from '../../hooks/moderation/use-resolution-form';
import { getValidationMessage } from '../../utils/validation-message';
import { EmptyState } from '../shared/empty-state';
import { FormFooter } from '../shared/form-footer';
import { FormScreen } from '../shared/form-screen';
import { FormTextField } from '../shared/form-text-field';
import { QueryState } from '../shared/query-state';
import { RadioOptions } from '../shared/radio-options';
import { SectionHeading } from '../shared/section-heading';
import { CardSkeletons } from '../shared/skeleton';
import { ReportDetails } from './report-details';

export function ResolutionForm({ reportId }: { reportId: string }) {
  const { t } = useTranslation('moderation');
  const query = useLiveDocument('reports', reportId);
  const { control, errors, submitForm, isSubmitting, error } = useResolutionForm(reportId);
  const openReport = query.data?.status === 'open' ? query.data : null;

  return (
    <FormScreen
      title={t('resolution.title')}
      footer={
        openReport && (
          <FormFooter
            label={t('resolution.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
            error={error}
            fieldErrors={errors}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<CardSkeletons />}
        empty={
          <EmptyState
            icon="flag-outline"
            tone="neutral"
            title={t('resolution.missingTitle')}
            message={t('resolution.missingMessage')}
          />
        }
      >
        {(report) => <ReportDetails report={report} />}
      </QueryState>
      {openReport && (
        <>
          <SectionHeading title={t('resolution.outcome')} />
          <Controller
            control={control}
            name="outcome"
            render={({ field, fieldState }) => (
              <RadioOptions
                label={t('resolution.outcome')}
                options={listReportOutcomes(openReport.kind).map((value) => ({
                  value,
                  label: t(`outcomes.${value}`),
                  description: t(`outcomeHints.${value}`),
                }))}
                value={field.value ?? null}
                onChange={field.onChange}
                error={getValidationMessage(fieldState.error?.message)}
              />
            )}
          />
          <FormTextField
            control={control}
            name="reply"
            label={t('resolution.reply')}
            multiline
            characterLimit={MAX_REPORT_TEXT_LENGTH}
          />
        </>
      )}
    </FormScreen>
  );
}
